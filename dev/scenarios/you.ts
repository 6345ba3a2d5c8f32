import { buildPauseEvent, CORRUPT_VALUE, getPastTime } from './builders';
import { buildTwoWeeksState } from './buildTwoWeeksState';
import type { Scenario } from './Scenario';

const LATE_CLOCK_TIMES = ['00:10', '00:35', '01:20', '22:40', '23:15', '23:30', '23:50'];

const LONG_HOPE =
  'Something that would make today feel finished, or at least a message from someone who is also still awake at this hour';

export const YOU_SCENARIOS = {
  'midnight-pauses': {
    buildState: (now) => ({
      phone: { uses24HourClock: false },
      pauseEvents: [22, 8, 1].flatMap((dayCount) =>
        LATE_CLOCK_TIMES.map((clockTime) =>
          buildPauseEvent(getPastTime(now, dayCount, clockTime), { hope: LONG_HOPE }),
        ),
      ),
    }),
  },
  'reminder-denied': {
    buildState: () => ({
      settings: { windDownEnabled: true },
      notifications: { permission: 'denied' },
    }),
  },
  'unreadable-history': {
    buildState: (now) => ({
      ...buildTwoWeeksState(now),
      rawValues: { pauseEvents: CORRUPT_VALUE },
    }),
  },
  'loading-history': { buildState: () => ({ phone: { loadingStoreNames: ['pauseEvents'] } }) },
} satisfies Record<string, Scenario>;
