import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { AccentName } from '@/constants/tokens';

import { buildSurfaceStyle } from './surfaceStyles';

interface PressableCardProps extends Omit<PressableProps, 'style'> {
  /** The accessibility label. */
  label: string;
  /** Without an accent the card is neutral. */
  accent?: AccentName;
  style?: StyleProp<ViewStyle>;
}

export function PressableCard({
  label,
  accent,
  style,
  ...pressableProps
}: PressableCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.card(accent, pressed), style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (accent: AccentName | undefined, isPressed: boolean) => ({
    ...buildSurfaceStyle(theme, accent, isPressed),
  }),
}));
