export interface PendingTimeout {
  callback: () => void;
  dueMilliseconds: number;
}

/** Of timeouts with equal `dueMilliseconds`, returns the one that was scheduled first. */
export function findEarliestTimeout(timeouts: Set<PendingTimeout>): PendingTimeout | undefined {
  return [...timeouts].sort((first, second) => first.dueMilliseconds - second.dueMilliseconds)[0];
}
