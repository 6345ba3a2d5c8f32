import '@/constants/unistyles';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import { DeviceTimePicker } from '@/services/device/DeviceTimePicker';

void preventAutoHideAsync();
const services = createDeviceServices();

function DeviceApp(): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} TimePicker={DeviceTimePicker} />
    </SafeAreaProvider>
  );
}

registerRootComponent(DeviceApp);
