import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { AppStatus } from '@/services/AppState';

export function useAppStatus(): AppStatus {
  const { appState } = useServices();
  return useSyncExternalStore(appState.onChange, appState.getStatus);
}
