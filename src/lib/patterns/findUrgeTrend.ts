import type { UrgeSession } from '@/lib/storage/schemas';

const MIN_RATED_SESSION_COUNT = 3;

export type UrgeTrend = 'decreases' | 'unchanged' | 'increases' | 'varies';

/** The direction of change in most sessions with an `after` rating, or null if there are too few. */
export function findUrgeTrend(sessions: readonly UrgeSession[]): UrgeTrend | null {
  const changes = sessions.flatMap(({ before, after }) => (after === null ? [] : [after - before]));
  if (changes.length < MIN_RATED_SESSION_COUNT) return null;

  function isMajority(predicate: (change: number) => boolean): boolean {
    return changes.filter(predicate).length > changes.length / 2;
  }

  if (isMajority((change) => change < 0)) return 'decreases';
  if (isMajority((change) => change === 0)) return 'unchanged';
  if (isMajority((change) => change > 0)) return 'increases';
  return 'varies';
}
