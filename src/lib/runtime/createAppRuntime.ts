import { createJournalLock, type JournalLock } from '@/lib/journal/createJournalLock';
import {
  createDestinationRequests,
  type DestinationRequests,
} from '@/lib/links/createDestinationRequests';
import { createPauseController, type PauseController } from '@/lib/pause/createPauseController';
import { createPlayerController, type PlayerController } from '@/lib/player/createPlayerController';
import {
  createReminderController,
  type ReminderController,
} from '@/lib/reminder/createReminderController';
import { createStores, type SaveStatus, type Stores } from '@/lib/storage/createStores';
import type { Services } from '@/services/Services';

/** Owns all state outside React. A stopped runtime writes nothing and is never restarted. */
export interface AppRuntime {
  stores: Stores;
  saveStatus: SaveStatus;
  pause: PauseController;
  player: PlayerController;
  reminder: ReminderController;
  journalLock: JournalLock;
  destinationRequests: DestinationRequests;
  /** Resolves when every pending write and native call has ended. */
  stop: () => Promise<void>;
}

export async function createAppRuntime(services: Services): Promise<AppRuntime> {
  const { stores, saveStatus } = createStores(services.storage);
  // The other stores grow with use, so they load on demand.
  await Promise.all([
    stores.settings.load(),
    stores.appSelection.load(),
    stores.unlocks.load(),
    stores.insteadItems.load(),
  ]);

  const pause = createPauseController(services, stores);
  const player = createPlayerController(services);
  const reminder = createReminderController(services, stores);
  const journalLock = createJournalLock(services, stores);
  const destinationRequests = createDestinationRequests(services, stores);
  // One listener, because only the first receives the tap that launched the app.
  const unsubscribeTaps = services.notifications.onTap((tap) => {
    pause.handleNotificationTap(tap);
    destinationRequests.handleNotificationTap(tap);
  });
  // iOS can terminate a background app, so unsaved data gets another attempt before that.
  const unsubscribeAppState = services.appState.onChange(saveStatus.retryWrites);

  return {
    stores,
    saveStatus,
    pause,
    player,
    reminder,
    journalLock,
    destinationRequests,
    stop: async () => {
      unsubscribeTaps();
      unsubscribeAppState();
      player.stop();
      journalLock.stop();
      destinationRequests.stop();
      await Promise.all([
        pause.stop(),
        reminder.stop(),
        ...Object.values(stores).map((store) => store.close()),
      ]);
    },
  };
}
