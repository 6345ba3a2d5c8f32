import type { QueuedAction } from '@/services/ScreenTime';

import type { FakeScreenTimeState } from './fakeScreenTimeState';

const REQUEST_LIFETIME_SECONDS = 600;
const INSTEAD_ITEM_LIFETIME_SECONDS = 60;

export interface ShieldContent {
  title: string;
  subtitle: string;
  primaryLabel: string;
  secondaryLabel: string;
}

export function isWithinSeconds(datetime: string, seconds: number, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(datetime)) < seconds * 1000;
}

export function findPendingRequest(
  { actions }: FakeScreenTimeState,
  tokenRef: string,
  now: Date,
): QueuedAction | undefined {
  return actions.find(
    (request) =>
      request.tokenRef === tokenRef &&
      isWithinSeconds(request.pressedAt, REQUEST_LIFETIME_SECONDS, now) &&
      !actions.some((action) => action.eventId === request.eventId && action.outcome !== null),
  );
}

/** The Instead item that the shield shows after "Put it down", if any. */
export function findInsteadItemText(
  { actions, configuration }: FakeScreenTimeState,
  tokenRef: string,
  now: Date,
): string | undefined {
  const putDownAction = actions.find(
    (action) =>
      action.tokenRef === tokenRef &&
      action.outcome === 'put_down' &&
      isWithinSeconds(action.pressedAt, INSTEAD_ITEM_LIFETIME_SECONDS, now),
  );
  if (!putDownAction || !configuration) return undefined;
  // The time of the press selects the item, so that a redraw shows the same one.
  const pressedAtSeconds = Math.floor(Date.parse(putDownAction.pressedAt) / 1000);
  return configuration.insteadItemTexts[pressedAtSeconds % configuration.insteadItemTexts.length];
}

export function buildShieldContent(
  state: FakeScreenTimeState,
  tokenRef: string,
  now: Date,
): ShieldContent {
  if (state.configuration && findPendingRequest(state, tokenRef, now)) {
    return {
      title: 'How long would you like?',
      subtitle: 'Open Ajar, or tap its notification, to choose a time.',
      primaryLabel: `Open for ${state.configuration.defaultOpenMinutes} min`,
      secondaryLabel: 'Put it down',
    };
  }
  const insteadItemText = findInsteadItemText(state, tokenRef, now);
  if (insteadItemText !== undefined) {
    return {
      title: 'It will be there later.',
      subtitle: `From your Instead List:\n${insteadItemText}`,
      primaryLabel: 'Open for…',
      secondaryLabel: 'Close',
    };
  }
  return {
    title: 'What are you hoping to find?',
    subtitle: 'Take one slow breath in, and a longer one out.',
    primaryLabel: 'Open for…',
    secondaryLabel: 'Put it down',
  };
}
