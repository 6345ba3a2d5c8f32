// Simulates Dynamic Type, which react-native-web lacks, by scaling the typography tokens. The entry
// imports this module before any component reads them, so a change needs a page load.
import { MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from '@/constants/tokens';

export const FONT_SCALE = Number(new URLSearchParams(location.search).get('fontScale')) || 1;

for (const [variant, style] of Object.entries(TYPOGRAPHY)) {
  const multiplier = Math.min(FONT_SCALE, MAX_FONT_SCALES[variant as TextVariant]);
  style.fontSize *= multiplier;
  style.lineHeight *= multiplier;
}
