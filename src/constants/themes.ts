import {
  DARK_ACCENTS,
  DARK_COLORS,
  DARK_ILLUSTRATION_COLORS,
  LIGHT_ACCENTS,
  LIGHT_COLORS,
  LIGHT_ILLUSTRATION_COLORS,
} from './tokens';

export const LIGHT_THEME = {
  isDark: false,
  colors: LIGHT_COLORS,
  accents: LIGHT_ACCENTS,
  illustration: LIGHT_ILLUSTRATION_COLORS,
};

export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  accents: DARK_ACCENTS,
  illustration: DARK_ILLUSTRATION_COLORS,
};
