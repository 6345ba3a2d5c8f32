import { addListener, initial } from 'expo-quick-actions';

import type { QuickActions } from '@/services/QuickActions';

export function createDeviceQuickActions(): QuickActions {
  let launchAction = initial;
  return {
    onAction: (listener) => {
      const subscription = addListener((action) => listener(action.id));
      if (launchAction) listener(launchAction.id);
      launchAction = undefined;
      return () => subscription.remove();
    },
  };
}
