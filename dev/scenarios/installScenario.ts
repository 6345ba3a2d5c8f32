import {
  DEFAULT_SETTINGS,
  STORAGE_KEYS,
  STORE_DEFINITIONS,
  type StoredData,
  type StoreName,
} from '@/lib/storage/storeDefinitions';
import { serializeStoreValue } from '@/lib/storage/storeFormat';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { PhoneSnapshot } from '../phone/phoneState';
import { buildAppSelection, getPastTime } from './builders';
import type { Scenario } from './Scenario';

const START_CLOCK_TIME = '21:00';

/** Replaces the stores in `storage` and resolves to the state of the rest of the phone. */
export async function installScenario(
  { buildState }: Scenario,
  storage: KeyValueStorage,
): Promise<PhoneSnapshot> {
  const now = getPastTime(new Date(), 0, START_CLOCK_TIME);
  const { isFreshInstall, settings, rawValues, phone, screenTime, notifications, ...records } =
    buildState(now);
  const storedData: Partial<StoredData> = isFreshInstall
    ? records
    : {
        settings: { ...DEFAULT_SETTINGS, onboarded: true, pausingEnabled: true, ...settings },
        appSelection: buildAppSelection(now),
        ...records,
      };

  await storage.multiRemove(STORAGE_KEYS);
  for (const [name, data] of Object.entries(storedData)) {
    await storage.setItem(STORE_DEFINITIONS[name as StoreName].key, serializeStoreValue(data));
  }
  for (const [name, rawValue] of Object.entries(rawValues ?? {})) {
    await storage.setItem(STORE_DEFINITIONS[name as StoreName].key, rawValue);
  }

  return {
    clockOffsetMilliseconds: now.getTime() - Date.now(),
    phone,
    screenTime: isFreshInstall ? screenTime : { authorizationStatus: 'approved', ...screenTime },
    notifications,
  };
}
