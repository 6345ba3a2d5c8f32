import type { ReminderFault } from './createReminderController';

interface FaultText {
  title: string;
  message: string;
  actionLabel: string;
}

export const REMINDER_FAULT_TEXTS: Record<ReminderFault, FaultText> = {
  permissionDenied: {
    title: 'Notifications are off',
    message: "The reminder can't reach you until you allow notifications for Ajar in Settings.",
    actionLabel: 'Open Settings',
  },
  permissionUndetermined: {
    title: 'Notifications are off',
    message: "The reminder can't reach you until you allow notifications.",
    actionLabel: 'Allow notifications',
  },
  scheduleFailed: {
    title: "Couldn't set the reminder",
    message: "Your iPhone didn't accept it, so it won't arrive yet.",
    actionLabel: 'Try again',
  },
  cancelFailed: {
    title: "Couldn't turn the reminder off",
    message: "Your iPhone didn't remove it, so it may still arrive.",
    actionLabel: 'Try again',
  },
};
