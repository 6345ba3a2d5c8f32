import pLimit from 'p-limit';
import type { GenericSchema } from 'valibot';

import { createObservable, type Observable } from '@/lib/createObservable';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import { parseStoreValue, serializeStoreValue } from './storeFormat';

export type StoreState<Data> =
  { status: 'loading' | 'error'; data?: undefined } | { status: 'ready'; data: Data };

export interface StoreDefinition<Data> {
  key: string;
  schema: GenericSchema<Data>;
  defaultData: Data;
  /** Replaces an unreadable value on `reset`. Defaults to `defaultData`. */
  resetData?: Data;
}

type Updater<Data> = (data: Data) => Data;

/** No method rejects. Those that write resolve to whether the data in memory is now stored. */
export interface PersistentStore<Data> extends Observable<StoreState<Data>> {
  /** Reads the stored value unless it is in memory. Calling it in the `error` state retries. */
  load: () => Promise<void>;
  /**
   * Applies `updater` in memory, synchronously if the store is ready, then writes. After a failed
   * write the change stays in memory. An unreadable or closed store is left unchanged.
   */
  update: (updater: Updater<Data>) => Promise<boolean>;
  /** Writes the data in memory if it differs from the stored value. */
  flush: () => Promise<boolean>;
  /** Overwrites an unreadable value. */
  reset: () => Promise<boolean>;
  hasFailedWrite: () => boolean;
  /** Ignores further changes and finishes the pending writes. */
  close: () => Promise<void>;
}

export function createPersistentStore<Data>(
  storage: KeyValueStorage,
  { key, schema, defaultData, resetData = defaultData }: StoreDefinition<Data>,
  onWriteSettled: (isSaved: boolean) => void,
): PersistentStore<Data> {
  const state = createObservable<StoreState<Data>>({ status: 'loading' });
  const enqueueOperation = pLimit(1);
  /** Updaters received before the data was read, in order. */
  const deferredUpdaters: Updater<Data>[] = [];
  let savedData: Data | undefined;
  let hasFailedWrite = false;
  let isClosed = false;

  async function loadState(): Promise<void> {
    if (state.getValue().status === 'ready') return;
    try {
      const json = await storage.getItem(key);
      savedData = json === null ? defaultData : parseStoreValue(json, schema);
    } catch {
      deferredUpdaters.length = 0;
      state.setValue({ status: 'error' });
      return;
    }
    let data: Data = savedData;
    for (const updater of deferredUpdaters.splice(0)) data = updater(data);
    state.setValue({ status: 'ready', data });
  }

  async function writeState(): Promise<boolean> {
    const { status, data } = state.getValue();
    if (status !== 'ready') return false;
    if (data === savedData && !hasFailedWrite) return true;
    try {
      await storage.setItem(key, serializeStoreValue(data));
      savedData = data;
      hasFailedWrite = false;
    } catch {
      hasFailedWrite = true;
    }
    onWriteSettled(!hasFailedWrite);
    return !hasFailedWrite;
  }

  function applyUpdater(updater: Updater<Data>): void {
    const currentState = state.getValue();
    if (currentState.status !== 'ready') {
      deferredUpdaters.push(updater);
      return;
    }
    const data = updater(currentState.data);
    if (data !== currentState.data) state.setValue({ status: 'ready', data });
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    hasFailedWrite: () => hasFailedWrite,
    load: async () => {
      if (state.getValue().status !== 'ready') await enqueueOperation(loadState);
    },
    update: async (updater) => {
      if (isClosed) return false;
      applyUpdater(updater);
      return enqueueOperation(async () => {
        if (deferredUpdaters.includes(updater)) await loadState();
        return writeState();
      });
    },
    flush: async () => !isClosed && enqueueOperation(writeState),
    reset: async () => {
      if (isClosed) return false;
      return enqueueOperation(() => {
        if (state.getValue().status === 'error')
          state.setValue({ status: 'ready', data: resetData });
        return writeState();
      });
    },
    close: async () => {
      isClosed = true;
      await enqueueOperation(writeState);
    },
  };
}
