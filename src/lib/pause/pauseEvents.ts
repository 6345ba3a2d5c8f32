import type { PauseEvent } from '@/lib/storage/schemas';

/** Only `dismissed` is ever replaced by another outcome. */
function mergeOutcome(storedEvent: PauseEvent, event: PauseEvent): PauseEvent {
  if (storedEvent.outcome !== 'dismissed' || event.outcome === 'dismissed') return storedEvent;
  return {
    ...storedEvent,
    outcome: event.outcome,
    openMinutes: event.openMinutes,
    hope: event.hope ?? storedEvent.hope,
  };
}

/**
 * Stores each of `events`, whose ids must be distinct, once per id. Weeks of shield presses can
 * arrive together, so it does not search `storedEvents` for each one. Returns `storedEvents`
 * itself when nothing changed, so that nothing is written.
 */
export function upsertPauseEvents(
  storedEvents: PauseEvent[],
  events: readonly PauseEvent[],
): PauseEvent[] {
  const unmatchedEvents = new Map(events.map((event) => [event.id, event]));
  const mergedEvents = storedEvents.map((storedEvent) => {
    const event = unmatchedEvents.get(storedEvent.id);
    if (!event) return storedEvent;
    unmatchedEvents.delete(event.id);
    return mergeOutcome(storedEvent, event);
  });

  const isUnchanged =
    unmatchedEvents.size === 0 &&
    mergedEvents.every((event, index) => event === storedEvents[index]);
  return isUnchanged ? storedEvents : mergedEvents.concat([...unmatchedEvents.values()]);
}
