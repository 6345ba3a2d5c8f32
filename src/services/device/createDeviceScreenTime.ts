import { requireScreenTimeModule } from '../../../modules/screen-time';
import type { ScreenTime } from '../ScreenTime';

export function createDeviceScreenTime(): ScreenTime {
  const nativeModule = requireScreenTimeModule();
  return {
    canOpenAppFromShield: nativeModule.canOpenAppFromShield,
    requestAuthorization: () => parseResult(nativeModule.requestAuthorization()),
    getAuthorizationStatus: () => nativeModule.getAuthorizationStatus(),
    presentPicker: (selectionBlob) => parseResult(nativeModule.presentPicker(selectionBlob)),
    applyConfiguration: (configuration) =>
      nativeModule.applyConfiguration(JSON.stringify(configuration), nativeModule.getGeneration()),
    removeShield: (tokenRef, minutes) =>
      parseResult(nativeModule.startUnlock(tokenRef, minutes, nativeModule.getGeneration())),
    applyShield: () => nativeModule.reconcileShields(nativeModule.getGeneration()),
    removeAllShields: () => nativeModule.removeAllShields(),
    getActiveUnlocks: () => parseResult(nativeModule.getActiveUnlocks()),
    cancelUnlocks: () => nativeModule.cancelUnlocks(nativeModule.getGeneration()),
    getQueuedActions: () => parseResult(nativeModule.getQueuedActions()),
    acknowledgeAction: (id) => nativeModule.acknowledgeAction(id),
    clearSharedState: () => nativeModule.clearSharedState(),
    onShieldAction: (listener) => {
      const subscription = nativeModule.addListener('onShieldAction', ({ tokenRef, action }) =>
        listener(tokenRef, action),
      );
      return () => subscription.remove();
    },
  };
}

/** The native module returns structured values as JSON. */
async function parseResult<Result>(json: Promise<string>): Promise<Result> {
  return JSON.parse(await json) as Result;
}
