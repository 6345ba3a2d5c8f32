import type { Scenario } from './Scenario';

export const JOURNAL_SCENARIOS = {} satisfies Record<string, Scenario>;
