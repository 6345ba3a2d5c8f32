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

/** No method rejects. Those that write resolve to whether the data in memory is now stored. */
export interface PersistentStore<Data> extends Observable<StoreState<Data>> {
  /** Reads the stored value unless it is in memory. Calling it in the `error` state retries. */
  load: () => Promise<void>;
  /**
   * Applies `updater` in memory, synchronously if the store is ready, then writes. After a failed
   * write the change stays in memory. An unreadable or closed store is left unchanged.
   */
  update: (updater: (data: Data) => Data) => Promise<boolean>;
  /** Writes the data in memory if it differs from the stored value. */
  flush: () => Promise<boolean>;
  /** Overwrites an unreadable value. */
  reset: () => Promise<boolean>;
  hasUnsavedChanges: () => boolean;
  /** Refuses further changes and finishes the pending writes. */
  close: () => Promise<void>;
}

export function createPersistentStore<Data>(
  storage: KeyValueStorage,
  { key, schema, defaultData, resetData = defaultData }: StoreDefinition<Data>,
  onWriteSettled: (isSaved: boolean) => void,
): PersistentStore<Data> {
  const state = createObservable<StoreState<Data>>({ status: 'loading' });
  const enqueueOperation = pLimit(1);
  let savedData: Data | undefined;
  let hasRejectedRead = false;
  let isClosed = false;

  async function readData(): Promise<Data> {
    const json = await storage.getItem(key).catch((error: unknown) => {
      hasRejectedRead = true;
      throw error;
    });
    if (json !== null) return parseStoreValue(json, schema);
    // AsyncStorage rejects once for an unreadable file, then reports its key as absent.
    if (hasRejectedRead) throw new Error(`getItem(${key}) returned null after a rejected read`);
    return defaultData;
  }

  async function loadState(): Promise<void> {
    if (state.getValue().status === 'ready') return;
    try {
      savedData = await readData();
    } catch {
      state.setValue({ status: 'error' });
      return;
    }
    state.setValue({ status: 'ready', data: savedData });
  }

  function hasUnsavedChanges(): boolean {
    return state.getValue().data !== savedData;
  }

  async function writeState(): Promise<boolean> {
    const { status, data } = state.getValue();
    if (status !== 'ready') return false;
    if (!hasUnsavedChanges()) return true;
    try {
      await storage.setItem(key, serializeStoreValue(data));
    } catch {
      // A rejected write can still change AsyncStorage's cache, so the stored value is unknown.
      savedData = undefined;
      onWriteSettled(false);
      return false;
    }
    savedData = data;
    onWriteSettled(true);
    return true;
  }

  function applyUpdater(updater: (data: Data) => Data): void {
    const currentState = state.getValue();
    if (currentState.status !== 'ready') return;
    const data = updater(currentState.data);
    if (data !== currentState.data) state.setValue({ status: 'ready', data });
  }

  // Updaters received before the first read, applied in order as soon as it ends.
  const deferredUpdaters: ((data: Data) => Data)[] = [];
  state.subscribe(() => {
    deferredUpdaters.splice(0).forEach(applyUpdater);
  });

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    hasUnsavedChanges,
    load: async () => {
      if (state.getValue().status !== 'ready') await enqueueOperation(loadState);
    },
    update: async (updater) => {
      if (isClosed) return false;
      if (state.getValue().status === 'ready') applyUpdater(updater);
      else deferredUpdaters.push(updater);
      return enqueueOperation(async () => {
        if (deferredUpdaters.length > 0) await loadState();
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
      if (isClosed) return;
      isClosed = true;
      await enqueueOperation(writeState);
    },
  };
}
