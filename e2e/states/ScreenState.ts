import type { Page } from '@playwright/test';

import type { ScenarioName } from '../../dev/scenarios';
import type { PhoneHandle } from '../support/createPhoneHandle';

/** One state of one screen. Each gets screenshots, an axe run and the check for requests. */
export interface ScreenState {
  /** The file name of its screenshots. Unique across the catalogue. */
  name: string;
  scenario: ScenarioName;
  /** Leads from the scenario's first screen to the state, and waits for something it shows. */
  runSteps: (page: Page, phone: PhoneHandle) => Promise<unknown>;
}
