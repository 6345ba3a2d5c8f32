import { JOURNAL_SCENARIOS } from './journal';
import { PAUSE_SCENARIOS } from './pause';
import { PLAYER_SCENARIOS } from './player';
import { PRACTICE_SCENARIOS } from './practices';
import type { Scenario } from './Scenario';
import { YOU_SCENARIOS } from './you';

const SCENARIOS = {
  ...PAUSE_SCENARIOS,
  ...PRACTICE_SCENARIOS,
  ...PLAYER_SCENARIOS,
  ...JOURNAL_SCENARIOS,
  ...YOU_SCENARIOS,
};

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export function getScenario(name: string): Scenario {
  const scenarioName = SCENARIO_NAMES.find((candidate) => candidate === name.trim().toLowerCase());
  if (scenarioName === undefined) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}; received "${name}"`,
    );
  }
  return SCENARIOS[scenarioName];
}
