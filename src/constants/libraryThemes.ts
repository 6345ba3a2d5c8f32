import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
// Paper's Babel plugin has no mapping for MD3LightTheme, so that import would bundle all of Paper.
import { DefaultTheme as PaperDefaultTheme } from 'react-native-paper';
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
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    roundness: RADII.control,
    fonts: {
      ...PaperDefaultTheme.fonts,
      // Menu items use this style.
      bodyLarge: { ...TYPOGRAPHY.rowTitle, fontWeight: '700', letterSpacing: 0 },
    },
    colors: {
      ...PaperDefaultTheme.colors,
      primary: accents.blue.foregroundColor,
      error: accents.danger.foregroundColor,
      background: colors.background,
      surface: colors.surface,
      onSurface: colors.text,
      onSurfaceVariant: colors.mutedText,
      outline: colors.outline,
      backdrop: colors.backdrop,
      onSurfaceDisabled: colors.mutedText,
      // The background of menus.
      elevation: { ...PaperDefaultTheme.colors.elevation, level2: colors.surface },
    },
  };
}
