import type { Theme } from '@/constants/themes';
import { BORDER_WIDTHS, RADII, SHADOW_OFFSETS, type AccentName } from '@/constants/tokens';

interface ShadowStyle {
  boxShadow: string;
  transform: [{ translateX: number }, { translateY: number }];
}

interface SurfaceStyle extends ShadowStyle {
  backgroundColor: string;
  borderColor: string;
  borderRadius: number;
  borderWidth: number;
}

/** A hard offset shadow. A pressed control moves onto it. */
export function buildShadowStyle(color: string, offset: number, isPressed = false): ShadowStyle {
  const translation = isPressed ? offset : 0;
  const shadowOffset = offset - translation;
  return {
    boxShadow: `${shadowOffset}px ${shadowOffset}px 0px ${color}`,
    transform: [{ translateX: translation }, { translateY: translation }],
  };
}

/** A tinted card for an `accent`, otherwise a neutral row. */
export function buildSurfaceStyle(
  theme: Theme,
  accent?: AccentName,
  isPressed = false,
): SurfaceStyle {
  const size = accent ? 'card' : 'row';
  const { backgroundColor, borderColor } = accent
    ? theme.accents[accent]
    : { backgroundColor: theme.colors.surface, borderColor: theme.colors.outline };
  return {
    backgroundColor,
    borderColor,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTHS[size],
    ...buildShadowStyle(borderColor, SHADOW_OFFSETS[size], isPressed),
  };
}
