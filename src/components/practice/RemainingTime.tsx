import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { useObservable } from '@/hooks/useObservable';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';
import { formatDuration } from '@/lib/time/formatDuration';

export function RemainingTime({ timer }: { timer: PracticeTimer }): ReactNode {
  const remainingSeconds = timer.durationSeconds - useObservable(timer.elapsedSeconds);
  return (
    <AppText color="mutedText" isCentered style={styles.time}>
      {formatDuration(remainingSeconds)} left
    </AppText>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
});
