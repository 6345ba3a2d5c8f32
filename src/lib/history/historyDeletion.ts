import type { PersistentStore } from '@/lib/storage/createPersistentStore';
import type { Stores } from '@/lib/storage/createStores';

import { isPauseEvent, type HistoryRecord } from './historyRecords';

type UndoDeletion = () => void;

function deleteFromStore<Item extends HistoryRecord>(
  store: PersistentStore<Item[]>,
  record: Item,
): UndoDeletion {
  const index = store.getValue().data?.lastIndexOf(record) ?? 0;
  void store.update((records) => records.filter(({ id }) => id !== record.id));
  return () =>
    void store.update((records) => {
      // A dismissed pause that is answered later is stored again under the same id.
      if (records.some(({ id }) => id === record.id)) return records;
      return records.slice(0, index).concat(record, records.slice(index));
    });
}

export function deleteHistoryRecord(stores: Stores, record: HistoryRecord): UndoDeletion {
  return isPauseEvent(record)
    ? deleteFromStore(stores.pauseEvents, record)
    : deleteFromStore(stores.urgeSessions, record);
}

/** Also overwrites an unreadable store, so the caller must have the user's confirmation. */
export function deleteAllHistory(stores: Stores): void {
  for (const store of [stores.pauseEvents, stores.urgeSessions]) {
    if (store.getValue().status === 'error') void store.reset();
    else void store.update(() => []);
  }
  // A finished Unlock also records when an app was opened.
  void stores.unlocks.update((unlocks) => unlocks.filter(({ state }) => state === 'active'));
}
