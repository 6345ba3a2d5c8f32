import { isSameDay } from 'date-fns/isSameDay';

import type { PauseEvent, UrgeSession } from '@/lib/storage/schemas';
import { compareNewestFirst } from '@/lib/time/compareNewestFirst';

export type HistoryRecord = PauseEvent | UrgeSession;

export function isPauseEvent(record: HistoryRecord): record is PauseEvent {
  return 'outcome' in record;
}

/**
 * Returns a superset of the newest `limit` records without sorting the store. A record older than
 * each of the last `limit` appended cannot be among them. Append order is nearly chronological, so
 * the superset is small.
 */
function selectCandidates(records: readonly HistoryRecord[], limit: number): HistoryRecord[] {
  const [cutoffTime = ''] = records
    .slice(-limit)
    .map(({ at }) => at)
    .sort();
  return records.filter(({ at }) => at >= cutoffTime);
}

/** Returns up to `limit` records of both stores, newest first. */
export function selectNewestRecords(
  events: readonly PauseEvent[],
  sessions: readonly UrgeSession[],
  limit: number,
): HistoryRecord[] {
  return [...selectCandidates(events, limit), ...selectCandidates(sessions, limit)]
    .sort((first, second) => compareNewestFirst(first.at, second.at))
    .slice(0, limit);
}

/** True if `record` is on another local day than `previousRecord`, or has none before it. */
export function startsNewDay(record: HistoryRecord, previousRecord?: HistoryRecord): boolean {
  return !previousRecord || !isSameDay(record.at, previousRecord.at);
}
