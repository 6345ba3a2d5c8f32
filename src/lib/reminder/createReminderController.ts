import pLimit from 'p-limit';

import { createObservable, type Observable } from '@/lib/createObservable';
import type { Stores } from '@/lib/storage/createStores';
import { parseClockTime } from '@/lib/time/clockTime';
import type { Services } from '@/services/Services';

export const REMINDER_IDENTIFIER = 'wind-down';
export const REMINDER_BODY = 'Time to start winding down.';

/** The reason that delivery does not match `windDownEnabled` and `windDownTime`. */
export type ReminderFault =
  'permissionDenied' | 'permissionUndetermined' | 'scheduleFailed' | 'cancelFailed';

export interface ReminderController {
  fault: Observable<ReminderFault | null>;
  /** Enabling requests the notification permission. Passing the current value retries. */
  setEnabled: (isEnabled: boolean) => void;
  /** Resolves when the native call in progress has ended. The pending notification remains. */
  stop: () => Promise<void>;
}

/** Keeps the pending notification equal to the settings until `stop` is called. */
export function createReminderController(
  { appState, notifications }: Services,
  stores: Stores,
): ReminderController {
  const fault = createObservable<ReminderFault | null>(null);
  const enqueueOperation = pLimit(1);
  /** The pending notification's "HH:mm": null if there is none, undefined if unknown. */
  let pendingTime: string | null | undefined;
  let isStopped = false;

  async function cancelReminder(): Promise<ReminderFault | null> {
    try {
      if (pendingTime !== null) await notifications.cancelScheduled(REMINDER_IDENTIFIER);
      pendingTime = null;
      return null;
    } catch {
      pendingTime = undefined;
      return 'cancelFailed';
    }
  }

  async function scheduleReminder(time: string): Promise<ReminderFault | null> {
    try {
      const permission = await notifications.getPermission();
      if (permission === 'denied') return 'permissionDenied';
      if (permission === 'undetermined') return 'permissionUndetermined';
      if (pendingTime === time) return null;
      await notifications.scheduleDaily({
        identifier: REMINDER_IDENTIFIER,
        body: REMINDER_BODY,
        ...parseClockTime(time),
      });
      pendingTime = time;
      return null;
    } catch {
      return 'scheduleFailed';
    }
  }

  async function applySettings(): Promise<void> {
    const settings = stores.settings.getValue().data;
    if (isStopped || !settings) return;
    if (!settings.windDownEnabled) {
      fault.setValue(await cancelReminder());
      return;
    }
    const scheduleFault = await scheduleReminder(settings.windDownTime);
    // Otherwise a notification for an earlier windDownTime could still be delivered.
    if (scheduleFault !== null) await cancelReminder();
    fault.setValue(scheduleFault);
  }

  function syncReminder(): void {
    void enqueueOperation(applySettings);
  }

  const unsubscribers = [
    stores.settings.subscribe(syncReminder),
    // The permission can change while the user is in the Settings app.
    appState.onChange((status) => {
      if (status === 'active') syncReminder();
    }),
  ];
  syncReminder();

  return {
    fault,
    setEnabled: (isEnabled) => {
      // A rejected request leaves the permission undetermined, which the next sync reports.
      if (isEnabled) enqueueOperation(notifications.requestPermission).catch(() => undefined);
      void stores.settings.update((settings) => ({ ...settings, windDownEnabled: isEnabled }));
    },
    stop: async () => {
      isStopped = true;
      for (const unsubscribe of unsubscribers) unsubscribe();
      await enqueueOperation(() => undefined);
    },
  };
}
