import type { ReactNode } from 'react';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import {
  BORDER_WIDTHS,
  MIN_TARGET_SIZE,
  OPACITIES,
  RADII,
  SHADOW_OFFSETS,
  SPACING,
  type AccentName,
} from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { buildShadowStyle } from './surfaceStyles';

type ButtonSize = 'large' | 'small';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outline' | 'text';
  /** The `text` variant is always small. */
  size?: ButtonSize;
  /** Applies to the `outline` and `text` variants. */
  accent?: AccentName;
  icon?: IconName;
  /** Shows `icon` alone; `label` remains the accessibility label. */
  isLabelHidden?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  accent = 'blue',
  icon,
  isLabelHidden = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const color = variant === 'filled' ? 'textOnFill' : accent;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button(variant === 'text' ? 'small' : size),
        variant === 'filled' && styles.filled(pressed),
        variant === 'outline' && styles.outline(accent, pressed),
        variant === 'text' && pressed && styles.pressedText,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {icon && <Icon name={icon} color={color} />}
      {!isLabelHidden && (
        <AppText variant="button" color={color} isCentered style={styles.label}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (size: ButtonSize) => ({
    minHeight: size === 'large' ? 56 : MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: size === 'large' ? SPACING.md : SPACING.xs,
    borderRadius: RADII.control,
  }),
  filled: (isPressed: boolean) => ({
    backgroundColor: theme.accents.blue.foregroundColor,
    ...buildShadowStyle(theme.colors.buttonShadow, SHADOW_OFFSETS.card, isPressed),
  }),
  outline: (accent: AccentName, isPressed: boolean) => ({
    backgroundColor: theme.accents[accent].backgroundColor,
    borderColor: theme.accents[accent].borderColor,
    borderWidth: BORDER_WIDTHS.card,
    ...buildShadowStyle(theme.accents[accent].borderColor, SHADOW_OFFSETS.card, isPressed),
  }),
  pressedText: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
  label: { flexShrink: 1 },
}));
