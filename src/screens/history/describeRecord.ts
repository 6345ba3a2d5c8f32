import type { RowContentProps } from '@/components/ui/RowContent';
import { isPauseEvent, type HistoryRecord } from '@/lib/history/historyRecords';
import type { PauseEvent, UrgeSession } from '@/lib/storage/schemas';

function describeOutcome({ outcome, openMinutes }: PauseEvent): string {
  if (outcome === 'put_down') return 'Put it down';
  if (outcome === 'dismissed') return 'Left without choosing';
  return openMinutes === null ? 'Opened' : `Opened for ${openMinutes} min`;
}

function describeRatings({ before, after }: UrgeSession): string {
  return after === null ? `Urge ${before} before` : `Urge ${before} before, ${after} after`;
}

/** Every outcome of a pause has the same icon and accent, so that none looks better. */
export function describeRecord(record: HistoryRecord): RowContentProps {
  if (!isPauseEvent(record))
    return { icon: 'waves', accent: 'cyan', title: 'Urge Wave', subtitle: describeRatings(record) };
  if (record.kind === 'stuck') return { icon: 'logout', accent: 'amber', title: 'Stuck scrolling' };
  return {
    icon: 'pause',
    accent: 'blue',
    title: describeOutcome(record),
    subtitle: record.hope === null ? undefined : `Hoping to find “${record.hope}”`,
  };
}
