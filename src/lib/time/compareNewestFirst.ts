/** A sort comparator for datetimes in the format of `Date.toISOString`. It parses neither. */
export function compareNewestFirst(firstDatetime: string, secondDatetime: string): number {
  if (firstDatetime === secondDatetime) return 0;
  return firstDatetime > secondDatetime ? -1 : 1;
}
