import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { InfoRow } from '@/components/ui/InfoRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { NotificationIllustration } from './NotificationIllustration';
import { useFinishSetup } from './useFinishSetup';

export function NotificationAccessScreen({
  route,
}: StaticScreenProps<{ isFirstSelection: boolean }>): ReactNode {
  const { notifications } = useServices();
  const finishSetup = useFinishSetup();

  const requestPermission = useExclusiveAction(async () => {
    await notifications.requestPermission();
    finishSetup(route.params);
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <Button label="Allow notifications" onPress={requestPermission} />
          <Button variant="text" label="Not now" onPress={() => finishSetup(route.params)} />
        </>
      }
    >
      <Heading variant="title">One last step</Heading>
      <AppText color="mutedText">
        When you tap “Open for…” at a pause, a notification brings you here for your breath. Ajar
        never sends one you didn't ask for.
      </AppText>
      <IllustrationCard accent="violet" minHeight={140} maxHeight={320}>
        <NotificationIllustration />
      </IllustrationCard>
      <InfoRow
        icon="gesture-double-tap"
        accent="violet"
        title="It works without them too"
        subtitle="A second tap at the pause opens your app."
      />
    </Screen>
  );
}
