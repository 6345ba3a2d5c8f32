/** Splits `text` after its first full stop that a space follows. */
export function splitFirstSentence(text: string): [firstSentence: string, remainder: string] {
  const stopIndex = text.indexOf('. ');
  return stopIndex === -1 ? [text, ''] : [text.slice(0, stopIndex + 1), text.slice(stopIndex + 2)];
}
