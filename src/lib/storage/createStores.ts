import { createObservable, type Observable } from '@/lib/createObservable';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { createPersistentStore, type PersistentStore } from './createPersistentStore';
import { STORE_DEFINITIONS, type StoredData, type StoreName } from './storeDefinitions';

export type Stores = { [Name in StoreName]: PersistentStore<StoredData[Name]> };

export interface SaveStatus {
  /** True from a failed write until every store is saved or the user dismisses the error. */
  isErrorVisible: Observable<boolean>;
  retryWrites: () => void;
  dismissError: () => void;
}

export function createStores(storage: KeyValueStorage): { stores: Stores; saveStatus: SaveStatus } {
  const isErrorVisible = createObservable(false);

  function handleWriteSettled(isSaved: boolean): void {
    if (!isSaved) isErrorVisible.setValue(true);
    else if (!Object.values(stores).some((store) => store.hasFailedWrite()))
      isErrorVisible.setValue(false);
  }

  function createStore<Name extends StoreName>(name: Name): PersistentStore<StoredData[Name]> {
    return createPersistentStore(storage, STORE_DEFINITIONS[name], handleWriteSettled);
  }

  const stores: Stores = {
    settings: createStore('settings'),
    appSelection: createStore('appSelection'),
    unlocks: createStore('unlocks'),
    pauseEvents: createStore('pauseEvents'),
    urgeSessions: createStore('urgeSessions'),
    journalEntries: createStore('journalEntries'),
    insteadItems: createStore('insteadItems'),
  };

  return {
    stores,
    saveStatus: {
      isErrorVisible,
      retryWrites: () => {
        for (const store of Object.values(stores)) void store.flush();
      },
      dismissError: () => isErrorVisible.setValue(false),
    },
  };
}
