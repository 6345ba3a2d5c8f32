export type AccentName = 'blue' | 'violet' | 'cyan' | 'amber' | 'danger';

export interface Accent {
  /** Also the colour of the hard shadow. */
  borderColor: string;
  /** Text, icons and fills. */
  foregroundColor: string;
  backgroundColor: string;
}

export const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#FFFFFF',
  text: '#0B1020',
  mutedText: '#555B6E',
  outline: '#DDE1EA',
  textOnFill: '#FFFFFF',
  buttonShadow: '#00C7FF',
  backdrop: 'rgba(5, 7, 15, 0.66)',
};

export const DARK_COLORS: typeof LIGHT_COLORS = {
  background: '#0B1020',
  surface: '#141B31',
  text: '#EEF2FC',
  mutedText: '#A5AEC6',
  outline: '#2A3452',
  // Differs from the light `text`: after a theme change, React skips a colour it believes is set.
  textOnFill: '#0B1021',
  buttonShadow: '#24569B',
  backdrop: 'rgba(2, 3, 8, 0.7)',
};

export const LIGHT_ACCENTS: Record<AccentName, Accent> = {
  blue: { borderColor: '#007AFF', foregroundColor: '#0056CC', backgroundColor: '#E5F1FF' },
  violet: { borderColor: '#5856D6', foregroundColor: '#4A4AB8', backgroundColor: '#EEEDFC' },
  cyan: { borderColor: '#0099CC', foregroundColor: '#006B99', backgroundColor: '#DFF7FF' },
  amber: { borderColor: '#D97A00', foregroundColor: '#8A4B00', backgroundColor: '#FFF2D9' },
  danger: { borderColor: '#C4261D', foregroundColor: '#C4261D', backgroundColor: '#FFEBE9' },
};

export const DARK_ACCENTS: Record<AccentName, Accent> = {
  blue: { borderColor: '#3B82DB', foregroundColor: '#7DB8FF', backgroundColor: '#12264A' },
  violet: { borderColor: '#7472DE', foregroundColor: '#B3B2FA', backgroundColor: '#211F4B' },
  cyan: { borderColor: '#1E93BA', foregroundColor: '#6FD8F7', backgroundColor: '#0C2C3D' },
  amber: { borderColor: '#B9802A', foregroundColor: '#FFCE7A', backgroundColor: '#33260F' },
  danger: { borderColor: '#FF958D', foregroundColor: '#FF958D', backgroundColor: '#3A1718' },
};

export const LIGHT_ILLUSTRATION_COLORS = {
  stroke: '#0B1020',
  white: '#FFFFFF',
  yellow: '#FFC24D',
  cyan: '#00C7FF',
  blue: '#007AFF',
  deepBlue: '#0056CC',
  violet: '#7B7AE8',
  paleViolet: '#B3B2FA',
  indigo: '#2B2A7A',
};

export const DARK_ILLUSTRATION_COLORS: typeof LIGHT_ILLUSTRATION_COLORS = {
  ...LIGHT_ILLUSTRATION_COLORS,
  stroke: '#05070F',
  white: '#EEF2FC',
  yellow: '#EDB650',
  cyan: '#2FB4DC',
};

/** PostScript names, by which iOS finds the embedded fonts. */
export const FONT_FAMILIES = {
  medium: 'Archivo-Medium',
  bold: 'Archivo-Bold',
  black: 'Archivo-Black',
};

const UPPERCASE = {
  fontFamily: FONT_FAMILIES.black,
  textTransform: 'uppercase',
  letterSpacing: 1,
} as const;

const TABULAR = { fontFamily: FONT_FAMILIES.black, fontVariant: ['tabular-nums' as const] };

export const TYPOGRAPHY = {
  wordmark: { ...UPPERCASE, fontSize: 48, lineHeight: 52 },
  title: { ...UPPERCASE, fontSize: 32, lineHeight: 35, letterSpacing: 0.5 },
  statement: { fontFamily: FONT_FAMILIES.black, fontSize: 26, lineHeight: 30 },
  cardTitle: { ...UPPERCASE, fontSize: 17, lineHeight: 21, letterSpacing: 0.25 },
  rowTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  longText: { fontFamily: FONT_FAMILIES.medium, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  emphasis: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  button: { ...UPPERCASE, fontSize: 15, lineHeight: 18 },
  label: { ...UPPERCASE, fontSize: 12, lineHeight: 16 },
  tabLabel: { ...UPPERCASE, fontSize: 12, lineHeight: 15 },
  count: { ...TABULAR, fontSize: 64, lineHeight: 72 },
  largeCount: { ...TABULAR, fontSize: 112, lineHeight: 124 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Dynamic Type limits. Larger styles scale less, so that a word fits a 375 pt screen. */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  wordmark: 1.2,
  title: 1.35,
  statement: 1.5,
  cardTitle: 2,
  rowTitle: 2,
  longText: 2,
  body: 2,
  secondary: 2,
  emphasis: 2,
  button: 1.6,
  label: 2,
  tabLabel: 1.2,
  count: 1,
  largeCount: 1,
};

export const SPACING = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 24, xl: 32, xxl: 48, screen: 20 };
export const BORDER_WIDTHS = { card: 4, row: 3, chip: 2 };
export const RADII = { card: 8, control: 4 };
export const SHADOW_OFFSETS = { card: 4, row: 2 };
export const DURATIONS_MILLISECONDS = { fast: 150, slow: 350 };
export const MIN_TARGET_SIZE = 44;
export const OPACITIES = { pressed: 0.55, disabled: 0.4 };
