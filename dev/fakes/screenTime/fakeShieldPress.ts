import { ALL_TOKENS_REF, type QueuedAction } from '@/services/ScreenTime';

import type { FakeNotifications } from '../createFakeNotifications';
import {
  type FakeScreenTimeState,
  findActiveUnlocks,
  findUnlocksOfToken,
} from './fakeScreenTimeState';
import { decodeSelectionBlob } from './fakeSelection';
import { findInsteadItemText, findPendingRequest, isWithinSeconds } from './fakeShieldContent';

const DOUBLE_TAP_SECONDS = 5;

export type ShieldButton = 'primary' | 'secondary';

/** `none` follows a press that removed the shield. `defer` redraws the shield. */
export type ShieldResponse = 'openApp' | 'defer' | 'close' | 'none';

export interface ShieldPress {
  tokenRef: string;
  now: Date;
  /** The state before the press. */
  state: FakeScreenTimeState;
  notifications: FakeNotifications;
  createId: () => string;
  appendAction: (action: QueuedAction) => void;
  startUnlock: (tokenRef: string, minutes: number) => void;
}

export function handlePrimaryPress(press: ShieldPress): ShieldResponse {
  const { tokenRef, now, state } = press;
  if (!state.configuration) return 'none';
  const unlocks = findUnlocksOfToken(findActiveUnlocks(state.unlocks, now), tokenRef);
  if (unlocks.some((unlock) => isWithinSeconds(unlock.startedAt, DOUBLE_TAP_SECONDS, now))) {
    return 'none';
  }

  const { selectionBlob, defaultOpenMinutes } = state.configuration;
  const isUnknownToken = !decodeSelectionBlob(selectionBlob).includes(tokenRef);
  const shouldUnlockAll = isUnknownToken || unlocks.length > 0;
  if (shouldUnlockAll || findPendingRequest(state, tokenRef, now)) {
    press.startUnlock(shouldUnlockAll ? ALL_TOKENS_REF : tokenRef, defaultOpenMinutes);
    queueAction(press, { outcome: 'opened', openMinutes: defaultOpenMinutes, isUnknownToken });
    return 'none';
  }

  const { eventId, pressedAt, hour, weekday } = queueAction(press, { outcome: null });
  if (state.canOpenAppFromShield) return 'openApp';
  press.notifications.postNotification({
    identifier: eventId,
    body: 'Tap for one breath, then choose.',
    data: { eventId, tokenRef, pressedAt, hour, weekday },
  });
  return 'defer';
}

export function handleSecondaryPress(press: ShieldPress): ShieldResponse {
  const { tokenRef, now, state } = press;
  const isCloseButton =
    !findPendingRequest(state, tokenRef, now) &&
    findInsteadItemText(state, tokenRef, now) !== undefined;
  if (isCloseButton || !state.configuration) return 'close';
  queueAction(press, { outcome: 'put_down' });
  return state.configuration.insteadItemTexts.length > 0 ? 'defer' : 'close';
}

/** Queues an action, which resolves the token's pending request if there is one. */
function queueAction(press: ShieldPress, fields: Partial<QueuedAction>): QueuedAction {
  const { tokenRef, now, state } = press;
  const request = findPendingRequest(state, tokenRef, now);
  const action: QueuedAction = {
    id: press.createId(),
    eventId: request?.eventId ?? press.createId(),
    tokenRef,
    pressedAt: now.toISOString(),
    hour: now.getHours(),
    weekday: now.getDay(),
    outcome: null,
    openMinutes: null,
    isUnknownToken: false,
    ...fields,
  };
  press.appendAction(action);
  if (request) void press.notifications.dismissDelivered(request.eventId);
  return action;
}
