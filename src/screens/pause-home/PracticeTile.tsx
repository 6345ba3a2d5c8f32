import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CardClip } from '@/components/ui/CardClip';
import { PressableCard } from '@/components/ui/PressableCard';
import { SPACING, type AccentName } from '@/constants/tokens';

import { PracticeLabel, type PracticeLabelProps } from './PracticeLabel';

interface PracticeTileProps extends PracticeLabelProps {
  accent: AccentName;
  illustration: ReactNode;
  onPress: () => void;
}

export function PracticeTile({
  title,
  subtitle,
  accent,
  illustration,
  onPress,
}: PracticeTileProps): ReactNode {
  return (
    <PressableCard
      label={title}
      accessibilityHint={subtitle}
      accent={accent}
      onPress={onPress}
      style={styles.tile}
    >
      <CardClip>
        <View style={styles.label}>
          <PracticeLabel title={title} subtitle={subtitle} />
        </View>
        <View style={styles.illustration}>{illustration}</View>
      </CardClip>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  label: { paddingTop: SPACING.sm, paddingLeft: SPACING.md },
  illustration: { flexGrow: 1, minHeight: 88 },
});
