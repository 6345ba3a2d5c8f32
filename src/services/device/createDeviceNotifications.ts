import * as ExpoNotifications from 'expo-notifications';

import type { NotificationPermission, Notifications } from '@/services/Notifications';

function convertPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () => convertPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(
        await ExpoNotifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    scheduleDaily: async ({ identifier, body, hour, minute }) => {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        content: { body, sound: true },
        trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DAILY, hour, minute },
      });
    },
    cancelScheduled: ExpoNotifications.cancelScheduledNotificationAsync,
    dismissDelivered: ExpoNotifications.dismissNotificationAsync,
    removeAll: async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    },
    onTap: (listener) => {
      function deliverResponse({ notification }: ExpoNotifications.NotificationResponse): void {
        // The library keeps the latest response, which the next runtime would receive again.
        ExpoNotifications.clearLastNotificationResponse();
        const { identifier, content } = notification.request;
        listener({ identifier, data: content.data });
      }
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(deliverResponse);
      const launchResponse = ExpoNotifications.getLastNotificationResponse();
      if (launchResponse) deliverResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
