import type { Unsubscribe } from './Unsubscribe';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface DailyNotification {
  identifier: string;
  body: string;
  hour: number;
  minute: number;
}

export interface NotificationTap {
  identifier: string;
  /** The notification's `userInfo`. */
  data: unknown;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Repeats at a local wall-clock time. Replaces a pending request with the same identifier. */
  scheduleDaily: (notification: DailyNotification) => Promise<void>;
  cancelScheduled: (identifier: string) => Promise<void>;
  dismissDelivered: (identifier: string) => Promise<void>;
  /** Removes every pending and delivered notification. */
  removeAll: () => Promise<void>;
  /** The first listener also receives the tap that launched the app. */
  onTap: (listener: (tap: NotificationTap) => void) => Unsubscribe;
}
