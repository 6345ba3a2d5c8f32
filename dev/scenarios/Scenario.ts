import type { Settings } from '@/lib/storage/schemas';
import type { StoredData, StoreName } from '@/lib/storage/storeDefinitions';

import type { PhoneSnapshot } from '../phone/phoneState';

/** The differences from an onboarded phone with Screen Time access and two chosen apps. */
export interface ScenarioState
  extends Partial<Omit<StoredData, 'settings'>>, Omit<PhoneSnapshot, 'clockOffsetMilliseconds'> {
  /** Starts from no stored data and no permissions. */
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
  /** Stored verbatim, for example to make a store unreadable. */
  rawValues?: Partial<Record<StoreName, string>>;
}

export interface Scenario {
  buildState: (now: Date) => ScenarioState;
}
