import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';

import type { Theme } from './themes';
import { RADII, TYPOGRAPHY } from './tokens';

export function buildNavigationTheme({ isDark, colors, accents }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: accents.blue.foregroundColor,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: accents.danger.foregroundColor,
    },
  };
}

export function buildPaperTheme({ isDark, colors, accents }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    roundness: RADII.control,
    fonts: {
      ...baseTheme.fonts,
      // Menu items use this style.
      bodyLarge: { ...TYPOGRAPHY.rowTitle, fontWeight: '700', letterSpacing: 0 },
    },
    colors: {
      ...baseTheme.colors,
      primary: accents.blue.foregroundColor,
      error: accents.danger.foregroundColor,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.mutedText,
      outline: colors.outline,
      backdrop: colors.backdrop,
    },
  };
}
