import {
  type ActiveUnlock,
  ALL_TOKENS_REF,
  type AuthorizationResult,
  type AuthorizationStatus,
  type PauseConfiguration,
  type QueuedAction,
} from '@/services/ScreenTime';

import { decodeSelectionBlob } from './fakeSelection';

const CALLBACK_TOLERANCE_MILLISECONDS = 2000;

/** What iOS and the App Group hold. JSON-serializable. */
export interface FakeScreenTimeState {
  authorizationStatus: AuthorizationStatus;
  /** The result of the next `requestAuthorization`. */
  authorizationResponse: AuthorizationResult;
  canOpenAppFromShield: boolean;
  /** The tokenRefs that `presentPicker` returns. Null cancels the picker. */
  pickerResponse: string[] | null;
  configuration: PauseConfiguration | null;
  unlocks: ActiveUnlock[];
  actions: QueuedAction[];
  shieldedTokenRefs: string[];
}

export const INITIAL_STATE: FakeScreenTimeState = {
  authorizationStatus: 'notDetermined',
  authorizationResponse: { status: 'approved' },
  canOpenAppFromShield: true,
  pickerResponse: null,
  configuration: null,
  unlocks: [],
  actions: [],
  shieldedTokenRefs: [],
};

export function findActiveUnlocks(unlocks: ActiveUnlock[], now: Date): ActiveUnlock[] {
  const time = now.getTime() + CALLBACK_TOLERANCE_MILLISECONDS;
  return unlocks.filter(
    (unlock) => Date.parse(unlock.startedAt) <= time && time < Date.parse(unlock.endsAt),
  );
}

export function findUnlocksOfToken(unlocks: ActiveUnlock[], tokenRef: string): ActiveUnlock[] {
  return unlocks.filter((unlock) => [tokenRef, ALL_TOKENS_REF].includes(unlock.tokenRef));
}

/** Shields the selection minus the active unlocks, and drops the inactive unlocks. */
export function reconcileState(state: FakeScreenTimeState, now: Date): FakeScreenTimeState {
  const unlocks = findActiveUnlocks(state.unlocks, now);
  const selection =
    state.configuration && state.authorizationStatus === 'approved'
      ? decodeSelectionBlob(state.configuration.selectionBlob)
      : [];
  const shieldedTokenRefs = selection.filter(
    (tokenRef) => findUnlocksOfToken(unlocks, tokenRef).length === 0,
  );
  return { ...state, unlocks, shieldedTokenRefs };
}
