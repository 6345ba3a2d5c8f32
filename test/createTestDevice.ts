import { randomUUID } from 'node:crypto';

import { createFakeClock } from '@dev/fakes/createFakeClock';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import type { FakeScreenTimeState } from '@dev/fakes/screenTime/fakeScreenTimeState';
import { CORRUPT_VALUE } from '@dev/scenarios/builders';

import type { Settings } from '@/lib/storage/schemas';
import {
  DEFAULT_SETTINGS,
  STORE_DEFINITIONS,
  type StoredData,
  type StoreName,
} from '@/lib/storage/storeDefinitions';
import { parseStoreValue, serializeStoreValue } from '@/lib/storage/storeFormat';

import { buildAppSelection, START_TIME } from './builders';
import { flushPromises } from './flushPromises';

export interface TestDeviceOptions extends Partial<Omit<StoredData, 'settings'>> {
  /** No stored data and no permissions. Otherwise the device is onboarded with two apps chosen. */
  isFreshInstall?: boolean;
  settings?: Partial<Settings>;
  screenTimeState?: Partial<FakeScreenTimeState>;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

/** The fake services, with the given data already in storage. */
export function createTestDevice({
  isFreshInstall = false,
  settings,
  screenTimeState = {},
  ...records
}: TestDeviceOptions = {}) {
  const clock = createFakeClock(START_TIME, flushPromises);
  const services = createFakeServices(clock, randomUUID);

  if (!isFreshInstall) {
    const storedData = {
      settings: { ...DEFAULT_SETTINGS, onboarded: true, pausingEnabled: true, ...settings },
      appSelection: buildAppSelection(),
      ...records,
    };
    for (const [name, data] of Object.entries(storedData)) {
      services.storage.values.set(
        STORE_DEFINITIONS[name as StoreName].key,
        serializeStoreValue(data),
      );
    }
    services.screenTime.updateState({ authorizationStatus: 'approved' });
  }
  services.screenTime.updateState(screenTimeState);

  /** Reads what is in storage, not what is in the app's memory. */
  function readStore<Name extends StoreName>(name: Name): StoredData[Name] {
    const { key, schema, defaultData } = STORE_DEFINITIONS[name];
    const json = services.storage.values.get(key);
    return json === undefined ? defaultData : parseStoreValue(json, schema);
  }

  function corruptStore(name: StoreName) {
    services.storage.values.set(STORE_DEFINITIONS[name].key, CORRUPT_VALUE);
  }

  return { ...services, clock, readStore, corruptStore };
}
