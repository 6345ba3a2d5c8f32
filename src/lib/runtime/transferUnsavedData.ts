import type { Stores } from '@/lib/storage/createStores';
import type { StoreName } from '@/lib/storage/storeDefinitions';

function transferStoreData<Name extends StoreName>(
  source: Stores[Name],
  target: Stores[Name],
): void {
  const state = source.getValue();
  if (state.status === 'ready' && source.hasFailedWrite()) void target.update(() => state.data);
}

/** Carries the data whose write failed across a restart of the runtime. */
export function transferUnsavedData(source: Stores, target: Stores): void {
  for (const name of Object.keys(source) as StoreName[])
    transferStoreData<StoreName>(source[name], target[name]);
}
