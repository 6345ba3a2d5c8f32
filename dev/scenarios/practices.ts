import type { Scenario } from './Scenario';

export const PRACTICE_SCENARIOS = {} satisfies Record<string, Scenario>;
