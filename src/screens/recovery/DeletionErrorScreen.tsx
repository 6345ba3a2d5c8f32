import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useLifecycle } from '@/contexts/LifecycleContext';

import { RecoveryLayout } from './RecoveryLayout';

export function DeletionErrorScreen(): ReactNode {
  const lifecycle = useLifecycle();
  return (
    <RecoveryLayout
      accent="danger"
      title="Couldn't delete everything"
      message="Some of your data may still be on this phone."
    >
      <Button label="Try again" onPress={() => void lifecycle.deleteAllData()} />
      <Button variant="text" label="Not now" onPress={() => void lifecycle.restartRuntime()} />
    </RecoveryLayout>
  );
}
