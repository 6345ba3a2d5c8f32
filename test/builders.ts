import { randomUUID } from 'node:crypto';

import { buildPickerResult } from '@dev/fakes/screenTime/fakeSelection';
import { buildPauseEvent as buildEventAt } from '@dev/scenarios/builders';

import type {
  AppSelection,
  InsteadItem,
  JournalEntry,
  PauseEvent,
  Unlock,
  UrgeSession,
} from '@/lib/storage/schemas';

/** Friday 8 January 2027, 21:00 local time. Every test's clock starts here. */
export const START_TIME = new Date(2027, 0, 8, 21, 0);

export const TOKEN_REF = 'app:first';
export const OTHER_TOKEN_REF = 'app:second';

export function buildAppSelection(tokenRefs = [TOKEN_REF, OTHER_TOKEN_REF]): AppSelection {
  return { ...buildPickerResult(tokenRefs), updatedAt: START_TIME.toISOString() };
}

export function buildUnlock(overrides: Partial<Unlock> = {}): Unlock {
  const { startedAt = START_TIME.toISOString(), minutes = 5 } = overrides;
  const endsAt = new Date(Date.parse(startedAt) + minutes * 60_000).toISOString();
  return {
    id: randomUUID(),
    tokenRef: TOKEN_REF,
    startedAt,
    minutes,
    endsAt,
    state: 'active',
    ...overrides,
  };
}

/** `hour` and `weekday` follow `at` unless they are overridden. */
export function buildPauseEvent(overrides: Partial<PauseEvent> = {}): PauseEvent {
  return buildEventAt(new Date(overrides.at ?? START_TIME), overrides);
}

export function buildUrgeSession(overrides: Partial<UrgeSession> = {}): UrgeSession {
  return {
    id: randomUUID(),
    at: START_TIME.toISOString(),
    durationSec: 90,
    before: 7,
    after: 4,
    ...overrides,
  };
}

export function buildJournalEntry(overrides: Partial<JournalEntry> = {}): JournalEntry {
  const { createdAt = START_TIME.toISOString() } = overrides;
  return {
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    promptId: null,
    body: 'An entry',
    ...overrides,
  };
}

export function buildInsteadItems(texts: string[]): InsteadItem[] {
  return texts.map((text, position) => ({
    id: randomUUID(),
    text,
    position,
    createdAt: START_TIME.toISOString(),
  }));
}
