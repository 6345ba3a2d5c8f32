/** Trims `text` and replaces each run of whitespace, pasted line ends included, with one space. */
export function normalizeSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
