import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/tokens';
import { URGE_STAGES } from '@/data/urgeCues';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useObservable } from '@/hooks/useObservable';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';
import { getUrgeCue } from '@/lib/practice/urgeWave';

export function StageCue({ timer }: { timer: PracticeTimer }): ReactNode {
  const isRunning = useObservable(timer.status) === 'running';
  const cue = getUrgeCue(useObservable(timer.elapsedSeconds), timer.durationSeconds);
  const isLargeText = useIsLargeText();
  const visibleStages = isLargeText ? [cue.stage] : URGE_STAGES;
  useAnnouncement(isRunning ? `${cue.stage}. ${cue.message}` : null);

  return (
    <>
      <View accessible role="progressbar" aria-label={cue.stage} style={styles.stages}>
        {visibleStages.map((stage) => (
          <View key={stage} style={styles.stage(stage === cue.stage)}>
            <AppText variant="button" color={stage === cue.stage ? 'textOnFill' : 'mutedText'}>
              {stage}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant={isLargeText ? 'rowTitle' : 'statement'} isCentered style={styles.message}>
        {cue.message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  stages: { flexDirection: 'row', marginVertical: SPACING.xxs },
  stage: (isCurrent: boolean) => ({
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: RADII.control,
    backgroundColor: isCurrent ? theme.accents.cyan.foregroundColor : theme.colors.background,
  }),
  // Three lines, so that the scene keeps its size when the message changes.
  message: { minHeight: 3 * TYPOGRAPHY.statement.lineHeight },
}));
