import type { PauseEvent } from '@/lib/storage/schemas';

import { buildPauseEvent } from './builders';

export function buildPauseEvents(eventCount: number, overrides: Partial<PauseEvent> = {}) {
  return Array.from({ length: eventCount }, () => buildPauseEvent(overrides));
}

/** Converts a local "YYYY-MM-DD HH:mm" to the stored format. */
export function toStoredTime(localTime: string) {
  return new Date(localTime).toISOString();
}
