import * as v from 'valibot';

import type { StoreDefinition } from './createPersistentStore';
import {
  appSelectionSchema,
  insteadItemSchema,
  journalEntrySchema,
  pauseEventSchema,
  settingsSchema,
  unlockSchema,
  urgeSessionSchema,
  type AppSelection,
  type InsteadItem,
  type JournalEntry,
  type PauseEvent,
  type Settings,
  type Unlock,
  type UrgeSession,
} from './schemas';

export interface StoredData {
  settings: Settings;
  /** Null while no app or category is chosen. */
  appSelection: AppSelection | null;
  unlocks: Unlock[];
  pauseEvents: PauseEvent[];
  urgeSessions: UrgeSession[];
  journalEntries: JournalEntry[];
  /** In display order: each item's `position` equals its index. */
  insteadItems: InsteadItem[];
}

export type StoreName = keyof StoredData;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  pausingEnabled: false,
  defaultOpenMinutes: 5,
  breathHaptics: true,
  windDownEnabled: false,
  windDownTime: '21:30',
  urgeDefaultSeconds: 90,
  journalLockEnabled: false,
};

/** Used in place of unreadable settings. The journal lock may have been on, so it stays on. */
export const RECOVERY_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  onboarded: true,
  journalLockEnabled: true,
};

export const STORE_DEFINITIONS: { [Name in StoreName]: StoreDefinition<StoredData[Name]> } = {
  settings: {
    key: 'ajar.settings',
    schema: settingsSchema,
    defaultData: DEFAULT_SETTINGS,
    resetData: RECOVERY_SETTINGS,
  },
  appSelection: {
    key: 'ajar.appSelection',
    schema: v.nullable(appSelectionSchema),
    defaultData: null,
  },
  unlocks: { key: 'ajar.unlocks', schema: v.array(unlockSchema), defaultData: [] },
  pauseEvents: { key: 'ajar.pauseEvents', schema: v.array(pauseEventSchema), defaultData: [] },
  urgeSessions: { key: 'ajar.urgeSessions', schema: v.array(urgeSessionSchema), defaultData: [] },
  journalEntries: {
    key: 'ajar.journalEntries',
    schema: v.array(journalEntrySchema),
    defaultData: [],
  },
  insteadItems: { key: 'ajar.insteadItems', schema: v.array(insteadItemSchema), defaultData: [] },
};

export const STORAGE_KEYS = Object.values(STORE_DEFINITIONS).map(({ key }) => key);
