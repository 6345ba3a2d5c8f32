import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from '@/services/AppState';

function convertAppStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export function createDeviceAppState(): AppState {
  return {
    getStatus: () => convertAppStatus(NativeAppState.currentState),
    onChange: (listener) => {
      const subscription = NativeAppState.addEventListener('change', (status) =>
        listener(convertAppStatus(status)),
      );
      return () => subscription.remove();
    },
  };
}
