import type { Theme } from '@/constants/themes';
import type { AccentName } from '@/constants/tokens';

export type ForegroundColorName = AccentName | 'text' | 'mutedText' | 'textOnFill' | 'stroke';

export function getForegroundColor(theme: Theme, name: ForegroundColorName): string {
  switch (name) {
    case 'text':
    case 'mutedText':
    case 'textOnFill':
      return theme.colors[name];
    case 'stroke':
      return theme.illustration.stroke;
    default:
      return theme.accents[name].foregroundColor;
  }
}
