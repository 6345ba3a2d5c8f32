// Every entry point imports this module first: StyleSheet.create needs the themes.
import { StyleSheet } from 'react-native-unistyles';

import { DARK_THEME, LIGHT_THEME, type Theme } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: { light: LIGHT_THEME, dark: DARK_THEME },
  // Paper and Reanimated parse theme colours, so they must be literal values.
  settings: { adaptiveThemes: true, CSSVars: false },
});
