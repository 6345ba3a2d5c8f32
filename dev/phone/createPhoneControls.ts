import { flushSync } from 'react-dom';

import type { MutableObservable } from '@/lib/createObservable';
import { STORE_DEFINITIONS, type StoredData, type StoreName } from '@/lib/storage/storeDefinitions';
import { parseStoreValue } from '@/lib/storage/storeFormat';
import type { AppStatus } from '@/services/AppState';
import type { KeyValueStorage } from '@/services/KeyValueStorage';

import type { FakeNotificationsState } from '../fakes/createFakeNotifications';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeScreenTimeState } from '../fakes/screenTime/fakeScreenTimeState';
import type { OffsetClock } from './createOffsetClock';
import type { ForegroundName, PhoneState } from './phoneState';
import { waitForNextTask } from './waitForNextTask';

/** Used by the panel and by Playwright, so every argument and result is serializable. */
export interface PhoneControls {
  advanceSeconds: (seconds: number) => Promise<void>;
  freezeTime: () => void;
  updatePhone: (changes: Partial<PhoneState>) => void;
  updateScreenTime: (changes: Partial<FakeScreenTimeState>) => void;
  updateNotifications: (changes: Partial<FakeNotificationsState>) => void;
  /** Changes the status that Ajar sees without changing what the phone displays. */
  setAppStatus: (status: AppStatus) => void;
  openApp: (name: ForegroundName) => void;
  openUrl: (url: string) => void;
  selectQuickAction: (actionId: string) => void;
  relaunchApp: () => Promise<void>;
  crashRender: () => void;
  /** Reads what is in storage, not what is in the app's memory. */
  readStore: <Name extends StoreName>(name: Name) => Promise<StoredData[Name]>;
}

declare global {
  interface Window {
    phoneControls: PhoneControls;
  }
}

interface PhoneControlsDependencies {
  clock: OffsetClock;
  fakes: FakeServices;
  storage: KeyValueStorage;
  state: MutableObservable<PhoneState>;
  isAppRunning: MutableObservable<boolean>;
  crashRender: () => void;
}

export function createPhoneControls({
  clock,
  fakes,
  storage,
  state,
  isAppRunning,
  crashRender,
}: PhoneControlsDependencies): PhoneControls {
  function updatePhone(changes: Partial<PhoneState>): void {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function openApp(foregroundName: ForegroundName): void {
    updatePhone({ foregroundName });
  }

  return {
    advanceSeconds: clock.advanceSeconds,
    freezeTime: clock.freezeTime,
    updatePhone,
    updateScreenTime: fakes.screenTime.updateState,
    updateNotifications: fakes.notifications.updateState,
    setAppStatus: fakes.appState.setStatus,
    openApp,
    openUrl: (url) => {
      openApp('Ajar');
      fakes.linking.openUrl(url);
    },
    selectQuickAction: (actionId) => {
      openApp('Ajar');
      fakes.quickActions.selectAction(actionId);
    },
    relaunchApp: async () => {
      flushSync(() => isAppRunning.setValue(false));
      // The stopped runtime finishes its writes before the next one reads.
      await waitForNextTask();
      openApp('Ajar');
      isAppRunning.setValue(true);
    },
    crashRender,
    readStore: async (name) => {
      const { key, schema, defaultData } = STORE_DEFINITIONS[name];
      const json = await storage.getItem(key);
      return json === null ? defaultData : parseStoreValue(json, schema);
    },
  };
}
