import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { AccentName } from '@/constants/tokens';
import { useCloseOnBackground } from '@/hooks/useCloseOnBackground';

import { ButtonPair } from './ButtonPair';
import { Guidance } from './Guidance';
import { ShortcutsRow } from './ShortcutsRow';

interface PracticeEndingProps {
  practiceName: string;
  accent: AccentName;
  illustration: ReactNode;
  title: string;
  message: string;
  onRepeat: () => void;
}

export function PracticeEnding({
  practiceName,
  accent,
  illustration,
  title,
  message,
  onRepeat,
}: PracticeEndingProps): ReactNode {
  const navigation = useNavigation();
  useCloseOnBackground();

  return (
    <Screen
      header={<ScreenHeader leading="close" title={practiceName} />}
      footer={
        <ButtonPair>
          <Button variant="outline" label="Repeat" onPress={onRepeat} />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </ButtonPair>
      }
    >
      <IllustrationCard accent={accent} minHeight={190} maxHeight={440}>
        {illustration}
      </IllustrationCard>
      <Guidance title={title} message={message} />
      <ShortcutsRow accent={accent} />
    </Screen>
  );
}
