import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { BORDER_WIDTHS, type AccentName } from '@/constants/tokens';

import { Icon } from './Icon';
import { PressableCard } from './PressableCard';
import { RowContent } from './RowContent';

interface RadioRowProps {
  title: string;
  subtitle?: string;
  accent: AccentName;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({
  title,
  subtitle,
  accent,
  isSelected,
  onPress,
}: RadioRowProps): ReactNode {
  const indicator = isSelected ? (
    <Icon name="check-circle" color={accent} />
  ) : (
    <Icon name="circle-outline" color="mutedText" />
  );
  return (
    <PressableCard
      role="radio"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      accent={isSelected ? accent : undefined}
      onPress={() => onPress()}
      style={!isSelected && styles.unselected}
    >
      <RowContent title={title} subtitle={subtitle} trailing={indicator} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  // Compensates for the thinner border, so that selecting a row does not change its size.
  unselected: { padding: BORDER_WIDTHS.card - BORDER_WIDTHS.row },
});
