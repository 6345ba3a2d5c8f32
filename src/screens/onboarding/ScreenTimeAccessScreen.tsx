import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { DoorIllustration } from '@/components/illustrations/DoorIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FeatureList } from '@/components/ui/FeatureList';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useScreenTimeRequest } from '@/hooks/useScreenTimeRequest';

import { useFinishSetup } from './useFinishSetup';

const FEATURES = [
  {
    icon: 'eye-off',
    title: "Ajar can't see your apps",
    subtitle: 'Your iPhone keeps their names to itself.',
  },
  {
    icon: 'lock-open-outline',
    title: 'Nothing gets locked',
    subtitle: 'Every pause has a way through.',
  },
  { icon: 'undo', title: 'Change your mind any time', subtitle: 'One switch turns pauses off.' },
] as const;

export function ScreenTimeAccessScreen(): ReactNode {
  const navigation = useNavigation();
  const { linking } = useServices();
  const finishSetup = useFinishSetup();
  const { requestAccess, denialMessage } = useScreenTimeRequest(() =>
    navigation.dispatch(StackActions.replace('AppPicker')),
  );
  const isDenied = denialMessage !== null;
  const isShortScreen = useIsShortScreen();

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <Button label={isDenied ? 'Try again' : 'Allow access'} onPress={requestAccess} />
          {isDenied && (
            <Button variant="outline" label="Open Settings" onPress={linking.openSettings} />
          )}
          <Button
            variant="text"
            label="Not now"
            onPress={() => finishSetup({ isFirstSelection: false })}
          />
        </>
      }
    >
      {isDenied ? (
        <EmptyState
          accent="cyan"
          illustration={<DoorIllustration isLit={false} />}
          title="Pauses need Screen Time access"
          message={denialMessage}
        />
      ) : (
        <>
          <Heading variant="title">Allow Screen&nbsp;Time</Heading>
          <AppText color="mutedText">
            This is how your iPhone lets Ajar show a pause before another app opens.
          </AppText>
          {!isShortScreen && (
            <IllustrationCard accent="cyan" minHeight={96} maxHeight={240}>
              <DoorIllustration />
            </IllustrationCard>
          )}
          <FeatureList accent="blue" items={FEATURES} />
        </>
      )}
    </Screen>
  );
}
