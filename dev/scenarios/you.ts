import type { Scenario } from './Scenario';

export const YOU_SCENARIOS = {} satisfies Record<string, Scenario>;
