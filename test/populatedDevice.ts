import {
  buildInsteadItems,
  buildJournalEntry,
  buildPauseEvents,
  buildUnlock,
  buildUrgeSession,
  OTHER_TOKEN_REF,
} from './builders';
import { createTestDevice, type TestDevice } from './createTestDevice';

/** A device with data in every store, an active unlock, and pending and delivered notifications. */
export function createPopulatedDevice() {
  const unlock = buildUnlock({ tokenRef: OTHER_TOKEN_REF });
  const device = createTestDevice({
    settings: { windDownEnabled: true },
    unlocks: [unlock],
    pauseEvents: buildPauseEvents(5),
    urgeSessions: [buildUrgeSession()],
    journalEntries: [buildJournalEntry()],
    insteadItems: buildInsteadItems(['Feed the hens']),
    screenTimeState: { unlocks: [unlock] },
  });
  device.notifications.updateState({
    permission: 'granted',
    delivered: [{ identifier: 'wind-down', body: 'Time to start winding down.', data: {} }],
  });
  return device;
}

export function expectNoData({ notifications, screenTime, storage }: TestDevice) {
  expect([...storage.values.keys()]).toEqual([]);
  expect(notifications.state.getValue()).toMatchObject({ scheduled: [], delivered: [] });
  expect(screenTime.state.getValue()).toMatchObject({
    configuration: null,
    shieldedTokenRefs: [],
    unlocks: [],
    actions: [],
  });
}
