import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING, type AccentName } from '@/constants/tokens';

import { Chip } from './Chip';

interface ChipGroupProps<Option> {
  /** The accessibility label. */
  label: string;
  options: readonly Option[];
  value: Option;
  onChange: (option: Option) => void;
  formatOption: (option: Option) => string;
  accent?: AccentName;
}

export function ChipGroup<Option extends string | number>({
  label,
  options,
  value,
  onChange,
  formatOption,
  accent = 'blue',
}: ChipGroupProps<Option>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          label={formatOption(option)}
          accent={accent}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
