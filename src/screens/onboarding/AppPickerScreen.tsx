import type { ReactNode } from 'react';

import { StoreFallback } from '@/components/StoreFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStore } from '@/hooks/useStore';

import { AppPickerForm } from './AppPickerForm';

export function AppPickerScreen(): ReactNode {
  const settings = useStore('settings');
  const selection = useStore('appSelection');

  if (settings.status === 'ready' && selection.status === 'ready') {
    return <AppPickerForm savedSelection={selection.data} />;
  }
  return (
    <Screen header={<ScreenHeader title="Choose apps" />}>
      <StoreFallback storeName={settings.status === 'ready' ? 'appSelection' : 'settings'} />
    </Screen>
  );
}
