import { addMinutes } from 'date-fns/addMinutes';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import type {
  AppSelection,
  InsteadItem,
  JournalEntry,
  PauseEvent,
  Unlock,
} from '@/lib/storage/schemas';
import { parseClockTime } from '@/lib/time/clockTime';
import type { ActiveUnlock, QueuedAction } from '@/services/ScreenTime';

import { buildPickerResult } from '../fakes/screenTime/fakeSelection';

const CHOSEN_TOKEN_REFS = ['app:Natterly', 'app:Loopreel'] as const;

/** A `rawValues` entry that makes its store unreadable. */
export const CORRUPT_VALUE = '{"version":1,"data":';

/** The local `clockTime` ("HH:mm"), `dayCount` days before `now`. */
export function getPastTime(now: Date, dayCount: number, clockTime: string): Date {
  const { hour, minute } = parseClockTime(clockTime);
  return set(subDays(now, dayCount), { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
}

export function buildAppSelection(
  time: Date,
  tokenRefs: readonly string[] = CHOSEN_TOKEN_REFS,
): AppSelection {
  return { ...buildPickerResult(tokenRefs), updatedAt: time.toISOString() };
}

export function buildActiveUnlock(
  time: Date,
  minutes: number,
  tokenRef: string = CHOSEN_TOKEN_REFS[0],
): ActiveUnlock {
  const endsAt = addMinutes(time, minutes).toISOString();
  return { id: crypto.randomUUID(), tokenRef, startedAt: time.toISOString(), minutes, endsAt };
}

/** One expired Unlock for each of `events` that has `openMinutes`. */
export function buildExpiredUnlocks(events: readonly PauseEvent[]): Unlock[] {
  return events.flatMap(({ at, openMinutes }): Unlock[] =>
    openMinutes === null
      ? []
      : [{ ...buildActiveUnlock(new Date(at), openMinutes), state: 'expired' }],
  );
}

/** Without `overrides`, a press of "Open for…" that awaits a choice. */
export function buildQueuedAction(time: Date, overrides: Partial<QueuedAction> = {}): QueuedAction {
  return {
    id: crypto.randomUUID(),
    eventId: crypto.randomUUID(),
    tokenRef: CHOSEN_TOKEN_REFS[0],
    pressedAt: time.toISOString(),
    hour: time.getHours(),
    weekday: time.getDay(),
    outcome: null,
    openMinutes: null,
    isUnknownToken: false,
    ...overrides,
  };
}

export function buildPauseEvent(time: Date, overrides: Partial<PauseEvent> = {}): PauseEvent {
  return {
    id: crypto.randomUUID(),
    kind: 'pause',
    at: time.toISOString(),
    hour: time.getHours(),
    weekday: time.getDay(),
    outcome: 'put_down',
    openMinutes: null,
    hope: null,
    appLabel: null,
    ...overrides,
  };
}

export function buildJournalEntry(
  time: Date,
  body: string,
  promptId: string | null = null,
): JournalEntry {
  const createdAt = time.toISOString();
  return { id: crypto.randomUUID(), createdAt, updatedAt: createdAt, promptId, body };
}

export function buildInsteadItems(time: Date, texts: readonly string[]): InsteadItem[] {
  const createdAt = time.toISOString();
  return texts.map((text, position) => ({ id: crypto.randomUUID(), text, position, createdAt }));
}
