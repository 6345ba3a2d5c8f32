import { randomUUID } from 'node:crypto';

import * as scenarioBuilders from '@dev/scenarios/builders';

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

/** Converts a local "YYYY-MM-DD HH:mm" to the stored format. */
export function convertToStoredTime(localTime: string) {
  return new Date(localTime).toISOString();
}

export function buildAppSelection(tokenRefs = [TOKEN_REF, OTHER_TOKEN_REF]): AppSelection {
  return scenarioBuilders.buildAppSelection(START_TIME, tokenRefs);
}

export function buildUnlock(overrides: Partial<Unlock> = {}): Unlock {
  const { startedAt = START_TIME, minutes = 5 } = overrides;
  const unlock = scenarioBuilders.buildActiveUnlock(new Date(startedAt), minutes, TOKEN_REF);
  return { ...unlock, state: 'active', ...overrides };
}

/** `hour` and `weekday` follow `at` unless they are overridden. */
export function buildPauseEvent(overrides: Partial<PauseEvent> = {}): PauseEvent {
  return scenarioBuilders.buildPauseEvent(new Date(overrides.at ?? START_TIME), overrides);
}

export function buildPauseEvents(eventCount: number, overrides: Partial<PauseEvent> = {}) {
  return Array.from({ length: eventCount }, () => buildPauseEvent(overrides));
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
  const { createdAt = START_TIME } = overrides;
  return { ...scenarioBuilders.buildJournalEntry(new Date(createdAt), 'An entry'), ...overrides };
}

export function buildInsteadItems(texts: string[]): InsteadItem[] {
  return scenarioBuilders.buildInsteadItems(START_TIME, texts);
}
