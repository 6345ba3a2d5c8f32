import { randomUUID } from 'expo-crypto';

import { createObservable, type MutableObservable, type Observable } from '@/lib/createObservable';
import { createDeviceAudioPlayer } from '@/services/device/createDeviceAudioPlayer';
import { createDeviceClock } from '@/services/device/createDeviceClock';
import type { KeyValueStorage } from '@/services/KeyValueStorage';
import type { PickerResult } from '@/services/ScreenTime';
import type { Services } from '@/services/Services';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { buildPickerResult, decodeSelectionBlob } from '../fakes/screenTime/fakeSelection';
import { createOffsetClock } from './createOffsetClock';
import { createPhoneControls, type PhoneControls } from './createPhoneControls';
import { createRenderFault } from './createRenderFault';
import { injectScreenTimeFaults, injectStorageFaults } from './injectFaults';
import { DEFAULT_PHONE_STATE, type PhoneSnapshot, type PhoneState } from './phoneState';
import { waitForNextTask } from './waitForNextTask';

export interface PickerRequest {
  initialTokenRefs: string[];
  /** Null cancels the picker. */
  closePicker: (tokenRefs: string[] | null) => void;
}

export interface SimulatedPhone {
  /** What `App` receives. */
  services: Services;
  fakes: FakeServices;
  controls: PhoneControls;
  state: Observable<PhoneState>;
  isAppRunning: Observable<boolean>;
  pickerRequest: Observable<PickerRequest | null>;
}

export function createSimulatedPhone(
  snapshot: PhoneSnapshot,
  storage: KeyValueStorage,
): SimulatedPhone {
  const startTime = new Date(Date.now() + (snapshot.clockOffsetMilliseconds ?? 0));
  const clock = createOffsetClock(createDeviceClock(), startTime, waitForNextTask);
  const state = createObservable({ ...DEFAULT_PHONE_STATE, ...snapshot.phone });
  const isAppRunning = createObservable(true);
  const pickerRequest = createObservable<PickerRequest | null>(null);

  const fakes = createFakeServices(clock, randomUUID);
  fakes.screenTime.updateState(snapshot.screenTime ?? {});
  fakes.notifications.updateState(snapshot.notifications ?? {});
  const { fakeAudioLoadResult } = state.getValue();
  if (fakeAudioLoadResult) fakes.audioPlayer.setLoadResult(fakeAudioLoadResult);

  const { wrapGetter, crashRender } = createRenderFault(fakes);
  const controls = createPhoneControls({ clock, fakes, storage, state, isAppRunning, crashRender });
  const services: Services = {
    ...fakes,
    accessibility: {
      ...fakes.accessibility,
      isReduceMotionEnabled: wrapGetter(fakes.accessibility.isReduceMotionEnabled),
    },
    audioPlayer: fakeAudioLoadResult ? fakes.audioPlayer : createDeviceAudioPlayer(),
    authentication: {
      authenticateOwner: () => Promise.resolve(state.getValue().authenticationResult),
    },
    linking: { ...fakes.linking, openSettings: () => controls.openApp('Settings') },
    locale: { uses24HourClock: wrapGetter(() => state.getValue().uses24HourClock) },
    screenTime: {
      ...injectScreenTimeFaults(fakes.screenTime, state),
      get canOpenAppFromShield(): boolean {
        return fakes.screenTime.canOpenAppFromShield;
      },
      presentPicker: (selectionBlob) => presentPicker(pickerRequest, selectionBlob),
    },
    storage: injectStorageFaults(storage, state),
  };

  return { services, fakes, controls, state, isAppRunning, pickerRequest };
}

function presentPicker(
  pickerRequest: MutableObservable<PickerRequest | null>,
  selectionBlob: string | null,
): Promise<PickerResult | null> {
  return new Promise((resolve) => {
    pickerRequest.setValue({
      initialTokenRefs: selectionBlob === null ? [] : decodeSelectionBlob(selectionBlob),
      closePicker: (tokenRefs) => {
        pickerRequest.setValue(null);
        resolve(tokenRefs && buildPickerResult(tokenRefs));
      },
    });
  });
}
