import type { Scenario } from './Scenario';

export const PLAYER_SCENARIOS = {} satisfies Record<string, Scenario>;
