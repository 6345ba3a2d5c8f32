import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { NotificationPermission } from '@/services/Notifications';

interface NotificationPermissionAccess {
  /** Null until read. Read again on focus and on returning from Settings. */
  permission: NotificationPermission | null;
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionAccess {
  const { appState, notifications } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  useFocusEffect(
    useCallback(() => {
      function refreshPermission(): void {
        void notifications.getPermission().then(setPermission);
      }
      refreshPermission();
      return appState.onChange(refreshPermission);
    }, [appState, notifications]),
  );
  return {
    permission,
    requestPermission: () => notifications.requestPermission().then(setPermission),
  };
}
