import { MAX_OPEN_MINUTES, MIN_OPEN_MINUTES } from '@/constants/limits';

/** The number pad follows the phone's language: Arabic, Persian, Devanagari or full-width digits. */
const NON_ASCII_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९０１２３４５６７８９';
const NON_ASCII_DIGIT_PATTERN = new RegExp(`[${NON_ASCII_DIGITS}]`, 'g');

/** Returns null unless `text` is a whole number from 1 to 60. */
export function parseOpenMinutes(text: string): number | null {
  const digits = text
    .trim()
    .replace(NON_ASCII_DIGIT_PATTERN, (digit) => String(NON_ASCII_DIGITS.indexOf(digit) % 10));
  if (!/^\d+$/.test(digits)) return null;
  const minutes = Number(digits);
  return minutes >= MIN_OPEN_MINUTES && minutes <= MAX_OPEN_MINUTES ? minutes : null;
}
