import pLimit from 'p-limit';

import { createObservable, type Observable } from '@/lib/createObservable';
import { callWithTimeout } from '@/lib/pause/callWithTimeout';
import type { Stores } from '@/lib/storage/createStores';
import { guardUnreadableKeys } from '@/lib/storage/guardUnreadableKeys';
import { STORAGE_KEYS } from '@/lib/storage/storeDefinitions';
import type { Services } from '@/services/Services';

import { createAppRuntime, type AppRuntime } from './createAppRuntime';
import { transferUnsavedData } from './transferUnsavedData';

type LifecycleState =
  | { phase: 'starting' | 'deleting' | 'deletionFailed' }
  | { phase: 'running'; runtime: AppRuntime; runtimeId: string };

/** Replaces the runtime on a restart and on deletion. At most one runtime exists at a time. */
export interface AppLifecycle extends Observable<LifecycleState> {
  /** Stops the current runtime, if any, and starts a new one. */
  restartRuntime: () => Promise<void>;
  stopRuntime: () => Promise<void>;
  deleteAllData: () => Promise<void>;
  /** Removes the shields until the next restart. The stores stay open for unsaved text. */
  suspendPausing: () => void;
}

export function createAppLifecycle(services: Services): AppLifecycle {
  const { clock, notifications, screenTime } = services;
  const storage = guardUnreadableKeys(services.storage);
  const state = createObservable<LifecycleState>({ phase: 'starting' });
  const enqueueTransition = pLimit(1);
  let runtime: AppRuntime | null = null;

  async function startRuntime(previousStores?: Stores): Promise<void> {
    runtime = await createAppRuntime({ ...services, storage });
    if (previousStores) transferUnsavedData(previousStores, runtime.stores);
    state.setValue({ phase: 'running', runtime, runtimeId: services.createId() });
  }

  async function stopRuntime(): Promise<void> {
    await runtime?.stop();
    runtime = null;
  }

  async function restartRuntime(): Promise<void> {
    state.setValue({ phase: 'starting' });
    const previousStores = runtime?.stores;
    await stopRuntime();
    await startRuntime(previousStores);
  }

  function suspendPausing(): void {
    void runtime?.pause.stop();
    screenTime.removeAllShields();
  }

  async function deleteAllData(): Promise<void> {
    state.setValue({ phase: 'deleting' });
    suspendPausing();
    await stopRuntime();
    try {
      // First, because shields that outlive the stores could not be turned off in the app.
      await callWithTimeout(clock, screenTime.clearSharedState);
      await storage.multiRemove(STORAGE_KEYS);
      await notifications.removeAll();
    } catch {
      state.setValue({ phase: 'deletionFailed' });
      return;
    }
    await startRuntime();
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    restartRuntime: () => enqueueTransition(restartRuntime),
    stopRuntime: () => enqueueTransition(stopRuntime),
    deleteAllData: () => enqueueTransition(deleteAllData),
    suspendPausing,
  };
}
