import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
  BORDER_WIDTHS,
  MIN_TARGET_SIZE,
  OPACITIES,
  RADII,
  SPACING,
  type AccentName,
} from '@/constants/tokens';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  accent: AccentName;
  /** A chip without this prop is a button; with it, a radio button. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, accent, isSelected, onPress }: ChipProps): ReactNode {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => styles.chip(accent, isSelected === true, pressed)}
    >
      <AppText variant="emphasis" color={isSelected ? 'textOnFill' : accent} isCentered>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (accent: AccentName, isSelected: boolean, isPressed: boolean) => ({
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: SPACING.xxs,
    borderWidth: BORDER_WIDTHS.chip,
    borderRadius: RADII.control,
    borderColor: theme.accents[accent][isSelected ? 'foregroundColor' : 'borderColor'],
    backgroundColor: isSelected ? theme.accents[accent].foregroundColor : theme.colors.background,
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
}));
