import { CORRUPT_VALUE } from './builders';
import type { Scenario } from './Scenario';

export const PRACTICE_SCENARIOS = {
  'unreadable-urge-sessions': {
    buildState: () => ({ rawValues: { urgeSessions: CORRUPT_VALUE } }),
  },
} satisfies Record<string, Scenario>;
