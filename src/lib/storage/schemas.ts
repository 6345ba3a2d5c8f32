// These schemas check structure only. Length limits apply to input, so that changing a limit
// cannot make stored data unreadable.
import * as v from 'valibot';

import { URGE_DURATIONS_SECONDS } from '@/constants/limits';

/** The format of `Date.toISOString`, so two values compare chronologically as strings. */
const datetimeSchema = v.custom<string>(
  (value) => typeof value === 'string' && !Number.isNaN(Date.parse(value)),
);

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

export const pauseEventSchema = v.object({
  id: v.string(),
  kind: v.picklist(['pause', 'stuck']),
  at: datetimeSchema,
  hour: v.number(),
  weekday: v.number(),
  outcome: v.picklist(['opened', 'put_down', 'dismissed']),
  openMinutes: v.nullable(v.number()),
  hope: v.nullable(v.string()),
  appLabel: v.null(),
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
export type PauseEvent = v.InferOutput<typeof pauseEventSchema>;
export type UrgeSession = v.InferOutput<typeof urgeSessionSchema>;
export type JournalEntry = v.InferOutput<typeof journalEntrySchema>;
export type InsteadItem = v.InferOutput<typeof insteadItemSchema>;
