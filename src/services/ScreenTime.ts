import type { Unsubscribe } from './Unsubscribe';

/** The `tokenRef` that stands for the whole selection. */
export const ALL_TOKENS_REF = 'all';

export type AuthorizationStatus = 'approved' | 'denied' | 'notDetermined';

export type DenialReason = 'refused' | 'noPasscode' | 'offline' | 'restricted' | 'unknown';

export type AuthorizationResult =
  { status: 'approved' } | { status: 'denied'; reason: DenialReason };

export interface PickerResult {
  selectionBlob: string;
  appCount: number;
  categoryCount: number;
}

/** What the iOS extensions need while the app is not running. */
export interface PauseConfiguration {
  selectionBlob: string;
  defaultOpenMinutes: number;
  insteadItemTexts: string[];
}

/** An unlock file. Datetimes here and in `QueuedAction` have the format of `Date.toISOString`. */
export interface ActiveUnlock {
  id: string;
  tokenRef: string;
  startedAt: string;
  minutes: number;
  endsAt: string;
}

/**
 * One press on the shield. An action whose `outcome` is null is a pending request; a later press
 * resolves it with a second action that has the same `eventId`.
 */
export interface QueuedAction {
  id: string;
  eventId: string;
  tokenRef: string;
  pressedAt: string;
  /** Local hour of the press, 0 to 23. */
  hour: number;
  /** Local weekday of the press, 0 (Sunday) to 6. */
  weekday: number;
  outcome: 'opened' | 'put_down' | null;
  openMinutes: number | null;
  isUnknownToken: boolean;
}

type ShieldActionListener = (tokenRef: string, action: 'open' | 'put_down') => void;

export interface ScreenTime {
  /** True on iOS 26.5 and later. Otherwise the shield reaches the app through a notification. */
  readonly canOpenAppFromShield: boolean;
  requestAuthorization: () => Promise<AuthorizationResult>;
  /** Waits briefly for the real value, which starts as `notDetermined` at every launch. */
  getAuthorizationStatus: () => Promise<AuthorizationStatus>;
  /** Opens the system picker with `selectionBlob` preselected. Resolves to null on cancel. */
  presentPicker: (selectionBlob: string | null) => Promise<PickerResult | null>;
  /** Overwrites the configuration, reconciles the shields and starts missing schedules. */
  applyConfiguration: (configuration: PauseConfiguration) => Promise<void>;
  /** Writes an unlock file, reconciles the shields and schedules the return of the shield. */
  removeShield: (tokenRef: string, minutes: number) => Promise<ActiveUnlock>;
  /** Reconciles the shields, so it cannot end a newer unlock of `tokenRef`. */
  applyShield: (tokenRef: string) => Promise<void>;
  /**
   * Clears the shields and deletes the configuration; unlock files stay. Synchronous, so that a
   * crash handler can call it. Calls in flight write nothing afterwards.
   */
  removeAllShields: () => void;
  getActiveUnlocks: () => Promise<ActiveUnlock[]>;
  cancelUnlocks: () => Promise<void>;
  /** Resolves to the unacknowledged actions, oldest first. */
  getQueuedActions: () => Promise<QueuedAction[]>;
  acknowledgeAction: (id: string) => Promise<void>;
  /** Removes the shields, every App Group file, all schedules and delivered notifications. */
  clearSharedState: () => Promise<void>;
  /** Calls `listener` for each queued press when the app becomes active. */
  onShieldAction: (listener: ShieldActionListener) => Unsubscribe;
}
