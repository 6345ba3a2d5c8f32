import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import { createObservable, type Observable } from '@/lib/createObservable';
import type { CancelTimeout, Clock } from '@/services/Clock';
import type {
  DailyNotification,
  NotificationPermission,
  Notifications,
  NotificationTap,
} from '@/services/Notifications';

import { createBufferedEmitter } from './createBufferedEmitter';

interface DeliveredNotification extends NotificationTap {
  body: string;
}

export interface FakeNotificationsState {
  permission: NotificationPermission;
  /** The user's response to the permission prompt. */
  promptResponse: 'granted' | 'denied';
  scheduled: DailyNotification[];
  delivered: DeliveredNotification[];
}

export interface FakeNotifications extends Notifications {
  state: Observable<FakeNotificationsState>;
  updateState: (changes: Partial<FakeNotificationsState>) => void;
  /** Delivers `notification` if the permission is granted. */
  postNotification: (notification: DeliveredNotification) => void;
  tapNotification: (identifier: string) => void;
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const state = createObservable<FakeNotificationsState>({
    permission: 'undetermined',
    promptResponse: 'granted',
    scheduled: [],
    delivered: [],
  });
  const taps = createBufferedEmitter<NotificationTap>();
  let timeoutCancellers: CancelTimeout[] = [];

  function updateState(changes: Partial<FakeNotificationsState>): void {
    state.setValue({ ...state.getValue(), ...changes });
    if (!changes.scheduled) return;
    for (const cancelTimeout of timeoutCancellers) cancelTimeout();
    timeoutCancellers = changes.scheduled.map(scheduleDelivery);
  }

  function scheduleDelivery(notification: DailyNotification): CancelTimeout {
    const { identifier, body, hour, minute } = notification;
    const now = clock.getNow();
    const timeToday = set(now, { hours: hour, minutes: minute, seconds: 0, milliseconds: 0 });
    const deliveryTime = timeToday > now ? timeToday : addDays(timeToday, 1);
    return clock.scheduleTimeout(() => {
      postNotification({ identifier, body, data: {} });
      timeoutCancellers.push(scheduleDelivery(notification));
    }, deliveryTime.getTime() - now.getTime());
  }

  function postNotification(notification: DeliveredNotification): void {
    const { permission, delivered } = state.getValue();
    if (permission !== 'granted') return;
    updateState({
      delivered: [...omitIdentifier(delivered, notification.identifier), notification],
    });
  }

  function dismissDelivered(identifier: string): Promise<void> {
    updateState({ delivered: omitIdentifier(state.getValue().delivered, identifier) });
    return Promise.resolve();
  }

  return {
    state,
    updateState,
    postNotification,
    dismissDelivered,
    onTap: taps.subscribe,
    tapNotification: (identifier) => {
      const notification = state
        .getValue()
        .delivered.find((item) => item.identifier === identifier);
      if (!notification) throw new Error(`No delivered notification has identifier ${identifier}`);
      void dismissDelivered(identifier);
      taps.emit(notification);
    },
    getPermission: () => Promise.resolve(state.getValue().permission),
    requestPermission: () => {
      const { permission, promptResponse } = state.getValue();
      if (permission === 'undetermined') updateState({ permission: promptResponse });
      return Promise.resolve(state.getValue().permission);
    },
    scheduleDaily: (notification) => {
      const others = omitIdentifier(state.getValue().scheduled, notification.identifier);
      updateState({ scheduled: [...others, notification] });
      return Promise.resolve();
    },
    cancelScheduled: (identifier) => {
      updateState({ scheduled: omitIdentifier(state.getValue().scheduled, identifier) });
      return Promise.resolve();
    },
    removeAll: () => {
      updateState({ scheduled: [], delivered: [] });
      return Promise.resolve();
    },
  };
}

function omitIdentifier<Item extends { identifier: string }>(
  items: Item[],
  identifier: string,
): Item[] {
  return items.filter((item) => item.identifier !== identifier);
}
