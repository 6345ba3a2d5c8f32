import { ALL_TOKENS_REF } from '@/services/ScreenTime';

import {
  buildActiveUnlock,
  buildAppSelection,
  buildInsteadItems,
  buildQueuedAction,
  CORRUPT_VALUE,
} from './builders';
import { buildTwoWeeksState } from './buildTwoWeeksState';
import type { Scenario } from './Scenario';

export const PAUSE_SCENARIOS = {
  'fresh-install': { buildState: () => ({ isFreshInstall: true }) },
  onboarded: { buildState: () => ({}) },
  'pending-pause': {
    buildState: (now) => ({
      insteadItems: buildInsteadItems(now, ['Make a cup of tea']),
      screenTime: { actions: [buildQueuedAction(now)] },
    }),
  },
  'two-weeks': { buildState: buildTwoWeeksState },
  'apps-and-categories': {
    buildState: (now) => ({
      appSelection: buildAppSelection(now, ['app:Loopreel', 'category:Social', 'category:Games']),
    }),
  },
  'one-app-open': {
    buildState: (now) => ({ screenTime: { unlocks: [buildActiveUnlock(now, 15)] } }),
  },
  'all-apps-open': {
    buildState: (now) => ({
      screenTime: { unlocks: [buildActiveUnlock(now, 30, ALL_TOKENS_REF)] },
    }),
  },
  'pausing-off': { buildState: () => ({ settings: { pausingEnabled: false } }) },
  'nothing-chosen': {
    buildState: () => ({ settings: { pausingEnabled: false }, appSelection: null }),
  },
  'access-revoked': { buildState: () => ({ screenTime: { authorizationStatus: 'denied' } }) },
  'older-ios': {
    buildState: () => ({
      screenTime: { canOpenAppFromShield: false },
      notifications: { permission: 'granted' },
    }),
  },
  'older-ios-notifications-off': {
    buildState: () => ({
      screenTime: { canOpenAppFromShield: false },
      notifications: { permission: 'denied' },
    }),
  },
  'unknown-token': {
    buildState: (now) => ({
      screenTime: {
        actions: [
          buildQueuedAction(now, { outcome: 'opened', openMinutes: 5, isUnknownToken: true }),
        ],
      },
    }),
  },
  'screen-time-failing': { buildState: () => ({ phone: { screenTimeFault: 'error' } }) },
  'unreadable-settings': { buildState: () => ({ rawValues: { settings: CORRUPT_VALUE } }) },
  'unreadable-selection': { buildState: () => ({ rawValues: { appSelection: CORRUPT_VALUE } }) },
  'unreadable-unlocks': { buildState: () => ({ rawValues: { unlocks: CORRUPT_VALUE } }) },
} satisfies Record<string, Scenario>;
