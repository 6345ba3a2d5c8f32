import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BreathShape } from '@/components/breath/BreathShape';
import { PauseResumeButton } from '@/components/practice/PauseResumeButton';
import { RemainingTime } from '@/components/practice/RemainingTime';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SPACING } from '@/constants/tokens';
import { usePracticeTimer } from '@/hooks/usePracticeTimer';
import type { BreathSession } from '@/lib/practice/breathState';

import { PhaseCue } from './PhaseCue';
import { useBreathHaptics } from './useBreathHaptics';

interface BreatheExerciseProps {
  session: BreathSession;
  onFinish: () => void;
}

export function BreatheExercise({ session, onFinish }: BreatheExerciseProps): ReactNode {
  const playHaptic = useBreathHaptics();
  const timer = usePracticeTimer(session.durationSeconds, () => {
    playHaptic('end');
    onFinish();
  });

  return (
    <Screen
      header={<ScreenHeader leading="close" title={session.pattern.name} />}
      footer={<PauseResumeButton timer={timer} accent="violet" />}
    >
      <View style={styles.content}>
        <BreathShape session={session} timer={timer} accent="violet" size="large" />
        <View style={styles.caption}>
          <PhaseCue session={session} timer={timer} />
          <RemainingTime timer={timer} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingTop: SPACING.md,
  },
  // Fits a cue of two lines, so that the shape keeps its position.
  caption: { minHeight: 104, gap: SPACING.sm },
});
