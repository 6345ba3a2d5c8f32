// These schemas check structure only. Length limits apply to input, so that changing a limit
// cannot make stored data unreadable.
import * as v from 'valibot';

import { URGE_DURATIONS_SECONDS } from '@/constants/limits';

function isDatetime(value: unknown): boolean {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

/** The format of `Date.toISOString`, so two values compare chronologically as strings. */
const datetimeSchema = v.custom<string>(isDatetime);

export const settingsSchema = v.object({
  onboarded: v.boolean(),
  pausingEnabled: v.boolean(),
  defaultOpenMinutes: v.number(),
  breathHaptics: v.boolean(),
  windDownEnabled: v.boolean(),
  windDownTime: v.pipe(v.string(), v.isoTime()),
  urgeDefaultSeconds: v.picklist(URGE_DURATIONS_SECONDS),
  journalLockEnabled: v.boolean(),
});

export const appSelectionSchema = v.object({
  selectionBlob: v.string(),
  appCount: v.number(),
  categoryCount: v.number(),
  updatedAt: datetimeSchema,
});

export const unlockSchema = v.object({
  id: v.string(),
  tokenRef: v.string(),
  startedAt: datetimeSchema,
  minutes: v.number(),
  endsAt: datetimeSchema,
  state: v.picklist(['active', 'expired', 'cancelled']),
});

export interface PauseEvent {
  id: string;
  kind: 'pause' | 'stuck';
  at: string;
  hour: number;
  weekday: number;
  outcome: 'opened' | 'put_down' | 'dismissed';
  openMinutes: number | null;
  hope: string | null;
  appLabel: null;
}

// `v.object` allocates an object per field, which on a long history costs more than JSON.parse.
export const pauseEventSchema = v.custom<PauseEvent>((value) => {
  if (typeof value !== 'object' || value === null) return false;
  const event: Partial<Record<keyof PauseEvent, unknown>> = value;
  return (
    typeof event.id === 'string' &&
    (event.kind === 'pause' || event.kind === 'stuck') &&
    isDatetime(event.at) &&
    typeof event.hour === 'number' &&
    typeof event.weekday === 'number' &&
    (event.outcome === 'opened' || event.outcome === 'put_down' || event.outcome === 'dismissed') &&
    (event.openMinutes === null || typeof event.openMinutes === 'number') &&
    (event.hope === null || typeof event.hope === 'string') &&
    event.appLabel === null
  );
});

export const urgeSessionSchema = v.object({
  id: v.string(),
  at: datetimeSchema,
  durationSec: v.number(),
  before: v.number(),
  after: v.nullable(v.number()),
});

export const journalEntrySchema = v.object({
  id: v.string(),
  createdAt: datetimeSchema,
  updatedAt: datetimeSchema,
  promptId: v.nullable(v.string()),
  body: v.string(),
});

export const insteadItemSchema = v.object({
  id: v.string(),
  text: v.string(),
  position: v.number(),
  createdAt: datetimeSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type AppSelection = v.InferOutput<typeof appSelectionSchema>;
export type Unlock = v.InferOutput<typeof unlockSchema>;
export type UrgeSession = v.InferOutput<typeof urgeSessionSchema>;
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type InsteadItem = v.InferOutput<typeof insteadItemSchema>;
