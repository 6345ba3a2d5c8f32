import type { PauseEvent } from '@/lib/storage/schemas';

/**
 * Stores `event` once per id. Only `dismissed` is ever replaced by another outcome.
 * Returns `events` itself when nothing changed, so that nothing is written.
 */
export function upsertPauseEvent(events: PauseEvent[], event: PauseEvent): PauseEvent[] {
  const storedEvent = events.findLast(({ id }) => id === event.id);
  if (!storedEvent) return events.concat(event);
  if (storedEvent.outcome !== 'dismissed' || event.outcome === 'dismissed') return events;

  const resolvedEvent: PauseEvent = {
    ...storedEvent,
    outcome: event.outcome,
    openMinutes: event.openMinutes,
    hope: event.hope ?? storedEvent.hope,
  };
  return events.map((item) => (item === storedEvent ? resolvedEvent : item));
}
