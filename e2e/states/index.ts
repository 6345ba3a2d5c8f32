import { JOURNAL_STATES } from './journal';
import { ONBOARDING_STATES } from './onboarding';
import { PAUSE_STATES } from './pause';
import { PLAYER_STATES } from './player';
import { PRACTICE_STATES } from './practices';
import { YOU_STATES } from './you';

const STATES_BY_AREA = {
  onboarding: ONBOARDING_STATES,
  pause: PAUSE_STATES,
  practices: PRACTICE_STATES,
  player: PLAYER_STATES,
  journal: JOURNAL_STATES,
  you: YOU_STATES,
};

/** Playwright's `-g @journal` selects the states of one area by `tag`. */
export const SCREEN_STATES = Object.entries(STATES_BY_AREA).flatMap(([area, states]) =>
  states.map((state) => ({ ...state, tag: `@${area}` })),
);
