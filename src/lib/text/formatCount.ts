/** A no-break space keeps the number on the same line as its noun. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count}\u00A0${count === 1 ? singular : plural}`;
}
