import { useEffect, type ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/Button';
import { useLifecycle } from '@/contexts/LifecycleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { RecoveryLayout } from './RecoveryLayout';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { hideSplashScreen } = useServices();
  const lifecycle = useLifecycle();
  // A crash during the first render happens before the navigator hides the splash screen.
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);

  const restartApp = useExclusiveAction(async () => {
    await lifecycle.restartRuntime();
    resetErrorBoundary();
  });

  return (
    <RecoveryLayout
      accent="blue"
      title="Something went wrong"
      message="Pauses are off for now, so your apps open as usual. They come back when Ajar restarts."
    >
      <Button label="Restart Ajar" onPress={restartApp} />
    </RecoveryLayout>
  );
}
