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
  function guardWrite(write: () => Promise<void>): Promise<void> {
    if (!state.getValue().areWritesFailing) return write();
    return Promise.reject(new Error('Simulated storage write failure'));
  }

  return {
    getItem: (key) =>
      state.getValue().loadingStoreNames.some((name) => STORE_DEFINITIONS[name].key === key)
        ? UNSETTLED_PROMISE
        : storage.getItem(key),
    setItem: (key, value) => guardWrite(() => storage.setItem(key, value)),
    multiRemove: (keys) => guardWrite(() => storage.multiRemove(keys)),
  };
}

export function injectScreenTimeFaults(
  screenTime: ScreenTime,
  state: Observable<PhoneState>,
): ScreenTime {
  function guardCall<Arguments extends unknown[], Result>(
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
    getAuthorizationStatus: guardCall(screenTime.getAuthorizationStatus),
    applyConfiguration: guardCall(screenTime.applyConfiguration),
    removeShield: guardCall(screenTime.removeShield),
    applyShield: guardCall(screenTime.applyShield),
    getActiveUnlocks: guardCall(screenTime.getActiveUnlocks),
    cancelUnlocks: guardCall(screenTime.cancelUnlocks),
    getQueuedActions: guardCall(screenTime.getQueuedActions),
    acknowledgeAction: guardCall(screenTime.acknowledgeAction),
    clearSharedState: guardCall(screenTime.clearSharedState),
  };
}
