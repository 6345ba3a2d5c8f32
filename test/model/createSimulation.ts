import { createTestDevice } from '@test/createTestDevice';

import { createAppLifecycle } from '@/lib/runtime/createAppLifecycle';

export const FAULTY_METHODS = [
  'getQueuedActions',
  'getAuthorizationStatus',
  'applyConfiguration',
  'removeShield',
  'applyShield',
  'getActiveUnlocks',
  'cancelUnlocks',
  'acknowledgeAction',
  'clearSharedState',
] as const;

export type CallFault = 'reject' | 'hang' | 'hangAfterEffect';

export type Simulation = ReturnType<typeof createSimulation>;

/** The app's runtime, without React, on a device whose calls can fail and whose process can end. */
export function createSimulation() {
  const device = createTestDevice();
  device.notifications.updateState({ permission: 'granted' });
  /** Each entry applies to the next call of that method. */
  const callFaults = new Map<string, CallFault>();
  /** The `eventId` of every press since the last deletion. */
  const expectedEventIds = new Set<string>();

  function startProcess() {
    let isTerminated = false;

    function wrapMethod(service, name: string) {
      return async (...values) => {
        if (isTerminated) return new Promise(() => {});
        const fault = callFaults.get(name);
        callFaults.delete(name);
        if (fault === undefined) return service[name](...values);
        if (fault === 'reject') throw new Error(`Injected failure of ${name}`);
        if (fault === 'hangAfterEffect') await service[name](...values);
        return new Promise(() => {});
      };
    }

    function wrapService(service, methodNames: readonly string[]) {
      return {
        ...service,
        ...Object.fromEntries(methodNames.map((name) => [name, wrapMethod(service, name)])),
      };
    }

    const lifecycle = createAppLifecycle({
      ...device,
      screenTime: wrapService(device.screenTime, FAULTY_METHODS),
      storage: wrapService(device.storage, ['setItem', 'multiRemove']),
    });
    void lifecycle.restartRuntime();
    return {
      lifecycle,
      terminateProcess: () => {
        isTerminated = true;
        void lifecycle.stopRuntime();
      },
    };
  }

  let appProcess = startProcess();
  return {
    device,
    callFaults,
    expectedEventIds,
    getLifecycle: () => appProcess.lifecycle,
    getRuntime: () => appProcess.lifecycle.getValue().runtime,
    /** Ends the process without letting it write, as iOS can, and launches a new one. */
    relaunchApp: () => {
      appProcess.terminateProcess();
      device.appState.setStatus('active');
      appProcess = startProcess();
    },
    clearFaults: () => {
      callFaults.clear();
      device.storage.setWritesFailing(false);
    },
  };
}
