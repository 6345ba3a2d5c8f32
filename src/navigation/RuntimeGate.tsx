import type { ReactNode } from 'react';

import { useLifecycle } from '@/contexts/LifecycleContext';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import { SnackbarProvider } from '@/contexts/SnackbarContext';
import { useObservable } from '@/hooks/useObservable';
import { DeletingScreen } from '@/screens/recovery/DeletingScreen';
import { DeletionErrorScreen } from '@/screens/recovery/DeletionErrorScreen';

import { AppLayers } from './AppLayers';

export function RuntimeGate(): ReactNode {
  const state = useObservable(useLifecycle());
  switch (state.phase) {
    case 'starting':
      return null;
    case 'deleting':
      return <DeletingScreen />;
    case 'deletionFailed':
      return <DeletionErrorScreen />;
    case 'running':
      return (
        <RuntimeContext key={state.runtimeId} value={state.runtime}>
          <SnackbarProvider>
            <AppLayers />
          </SnackbarProvider>
        </RuntimeContext>
      );
  }
}
