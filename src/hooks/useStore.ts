import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { StoreState } from '@/lib/storage/createPersistentStore';
import type { StoredData, StoreName } from '@/lib/storage/storeDefinitions';

import { useObservable } from './useObservable';

/** Subscribes to a store and loads it on first use. */
export function useStore<Name extends StoreName>(storeName: Name): StoreState<StoredData[Name]> {
  const store = useRuntime().stores[storeName];
  useEffect(() => {
    void store.load();
  }, [store]);
  return useObservable(store);
}
