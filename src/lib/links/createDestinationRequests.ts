import { createObservable, type MutableObservable } from '@/lib/createObservable';
import { REMINDER_IDENTIFIER } from '@/lib/reminder/createReminderController';
import type { Stores } from '@/lib/storage/createStores';
import type { NotificationTap } from '@/services/Notifications';
import type { Services } from '@/services/Services';

import { parsePracticeId, parsePracticeUrl, type PracticeId } from './practiceLinks';

export type Destination = PracticeId | 'ground';

/** The screen requested from outside the app. The navigator resets it to null after opening it. */
export interface DestinationRequests extends MutableObservable<Destination | null> {
  handleNotificationTap: (tap: NotificationTap) => void;
  stop: () => void;
}

export function createDestinationRequests(
  { linking, quickActions }: Services,
  stores: Stores,
): DestinationRequests {
  const request = createObservable<Destination | null>(null);

  function requestDestination(destination: Destination | null): void {
    const isOnboarding = stores.settings.getValue().data?.onboarded === false;
    if (destination !== null && !isOnboarding) request.setValue(destination);
  }

  const unsubscribers = [
    linking.onUrl((url) => requestDestination(parsePracticeUrl(url))),
    quickActions.onAction((actionId) => requestDestination(parsePracticeId(actionId))),
  ];

  return {
    ...request,
    handleNotificationTap: ({ identifier }) => {
      if (identifier === REMINDER_IDENTIFIER) requestDestination('ground');
    },
    stop: () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    },
  };
}
