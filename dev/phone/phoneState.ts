import type { StoreName } from '@/lib/storage/storeDefinitions';
import type { AuthenticationResult } from '@/services/Authentication';

import type { FakeNotificationsState } from '../fakes/createFakeNotifications';
import type { FakeScreenTimeState } from '../fakes/screenTime/fakeScreenTimeState';
import type { InstalledAppName } from './installedApps';
import type { PhoneModelName } from './phoneModels';

export type ForegroundName = 'Ajar' | 'Home' | 'Settings' | InstalledAppName;

export interface PhoneState {
  foregroundName: ForegroundName;
  /** Applies while the phone has a frame. At phone width, the window selects the model. */
  modelName: PhoneModelName;
  uses24HourClock: boolean;
  authenticationResult: AuthenticationResult;
  areWritesFailing: boolean;
  /** Reads of these stores never settle. */
  loadingStoreNames: StoreName[];
  /** Affects the Screen Time calls that do not wait for the user. */
  screenTimeFault: 'none' | 'error' | 'hang';
  /** A value replaces the real audio adapter with the fake. Read once, at page load. */
  fakeAudioLoadResult: 'success' | 'error' | 'pending' | null;
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  foregroundName: 'Ajar',
  modelName: 'medium',
  uses24HourClock: true,
  authenticationResult: 'authenticated',
  areWritesFailing: false,
  loadingStoreNames: [],
  screenTimeFault: 'none',
  fakeAudioLoadResult: null,
};

/** Everything outside Ajar's stores that survives a page reload. JSON-serializable. */
export interface PhoneSnapshot {
  clockOffsetMilliseconds?: number;
  phone?: Partial<PhoneState>;
  screenTime?: Partial<FakeScreenTimeState>;
  notifications?: Partial<FakeNotificationsState>;
}
