import { getHeading } from '../support/actions';
import type { ScreenState } from './ScreenState';

export const PAUSE_STATES: ScreenState[] = [
  {
    name: 'welcome-pause',
    scenario: 'fresh-install',
    runSteps: (page) => getHeading(page, 'A pause, never a lock.').waitFor(),
  },
  {
    name: 'home-on',
    scenario: 'two-weeks',
    runSteps: (page) => getHeading(page, 'Pauses on for 2 apps').waitFor(),
  },
  {
    name: 'sheet-question',
    scenario: 'pending-pause',
    runSteps: (page) => getHeading(page, 'What are you hoping to find?').waitFor(),
  },
];
