import type { Observable } from '@/lib/createObservable';
import { STORE_DEFINITIONS } from '@/lib/storage/storeDefinitions';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { ScreenTime } from '@/services/ScreenTime';

import type { PhoneState } from './phoneState';

const UNSETTLED_PROMISE = new Promise<never>(() => undefined);

export function injectStorageFaults(
  storage: KeyValueStorage,
  state: Observable<PhoneState>,
): KeyValueStorage {
  function attemptWrite(write: () => Promise<void>): Promise<void> {
    if (!state.getValue().areWritesFailing) return write();
    return Promise.reject(new Error('Simulated storage write failure'));
  }

  return {
    getItem: (key) =>
      state.getValue().loadingStoreNames.some((name) => STORE_DEFINITIONS[name].key === key)
        ? UNSETTLED_PROMISE
        : storage.getItem(key),
    setItem: (key, value) => attemptWrite(() => storage.setItem(key, value)),
    multiRemove: (keys) => attemptWrite(() => storage.multiRemove(keys)),
  };
}

export function injectScreenTimeFaults(
  screenTime: ScreenTime,
  state: Observable<PhoneState>,
): ScreenTime {
  function wrapCall<Arguments extends unknown[], Result>(
    call: (...values: Arguments) => Promise<Result>,
  ): typeof call {
    return (...values) => {
      const { screenTimeFault } = state.getValue();
      if (screenTimeFault === 'none') return call(...values);
      if (screenTimeFault === 'hang') return UNSETTLED_PROMISE;
      return Promise.reject(new Error('Simulated ScreenTime failure'));
    };
  }

  return {
    ...screenTime,
    getAuthorizationStatus: wrapCall(screenTime.getAuthorizationStatus),
    applyConfiguration: wrapCall(screenTime.applyConfiguration),
    removeShield: wrapCall(screenTime.removeShield),
    applyShield: wrapCall(screenTime.applyShield),
    getActiveUnlocks: wrapCall(screenTime.getActiveUnlocks),
    cancelUnlocks: wrapCall(screenTime.cancelUnlocks),
    getQueuedActions: wrapCall(screenTime.getQueuedActions),
    acknowledgeAction: wrapCall(screenTime.acknowledgeAction),
    clearSharedState: wrapCall(screenTime.clearSharedState),
  };
}
