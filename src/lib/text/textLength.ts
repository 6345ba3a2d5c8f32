const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts code points. Hermes has no `Intl.Segmenter` for counting graphemes. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Returns the message for a rejected change, or null. Text over `lengthLimit` can be shortened. */
export function validateLengthChange(
  currentText: string,
  nextText: string,
  lengthLimit: number,
): string | null {
  if (nextText.length <= lengthLimit) return null;
  if (countCharacters(nextText) <= Math.max(lengthLimit, countCharacters(currentText))) return null;
  return `That wasn't added. There's room for ${lengthLimit.toLocaleString('en-GB')} characters here.`;
}
