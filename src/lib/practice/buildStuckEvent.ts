import type { PauseEvent } from '@/lib/storage/schemas';

export type StuckOutcome = Exclude<PauseEvent['outcome'], 'opened'>;

export function buildStuckEvent(id: string, now: Date, outcome: StuckOutcome): PauseEvent {
  return {
    id,
    kind: 'stuck',
    at: now.toISOString(),
    hour: now.getHours(),
    weekday: now.getDay(),
    outcome,
    openMinutes: null,
    hope: null,
    appLabel: null,
  };
}
