import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { AccentName } from '@/constants/tokens';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  accent: AccentName;
}

export function StepProgress({ stepIndex, stepCount, accent }: StepProgressProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={styles.segment(accent, index <= stepIndex)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: 'row', gap: 6 },
  segment: (accent: AccentName, isReached: boolean) => ({
    flex: 1,
    height: 8,
    borderRadius: 2,
    backgroundColor: isReached ? theme.accents[accent].borderColor : theme.colors.outline,
  }),
}));
