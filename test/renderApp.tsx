import { cleanup, render } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { AppStatus } from '@/services/AppState';
import type { TimePickerProps } from '@/services/TimePicker';

import { runAction } from './actions';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './createTestDevice';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Change its value with `fireEvent(element, 'change', { hour, minute })`. */
function FakeTimePicker({ label, ...pickerProps }: TimePickerProps) {
  return <View accessible aria-label={label} {...pickerProps} />;
}

export type TestApp = Awaited<ReturnType<typeof launchApp>>;

/** Renders the real `App` on `device` and waits for its launch to finish. */
export async function launchApp(device: TestDevice) {
  async function mountApp() {
    render(
      <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
        <App services={device} TimePicker={FakeTimePicker} />
      </SafeAreaProvider>,
    );
    await runAction(() => undefined);
  }

  function terminateApp() {
    return runAction(cleanup);
  }

  function setAppStatus(status: AppStatus) {
    return runAction(() => device.appState.setStatus(status));
  }

  await mountApp();

  return {
    ...device,
    terminateApp,
    relaunchApp: async () => {
      await terminateApp();
      await mountApp();
    },
    advanceSeconds: (seconds: number) => runAction(() => device.clock.advanceSeconds(seconds)),
    setAppStatus,
    /** Moves the app to the background and back to the foreground. */
    reactivateApp: async () => {
      await setAppStatus('background');
      await setAppStatus('active');
    },
  };
}

export function renderApp(options?: TestDeviceOptions) {
  return launchApp(createTestDevice(options));
}
