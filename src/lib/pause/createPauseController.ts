import { createObservable, type Observable } from '@/lib/createObservable';
import type { Stores } from '@/lib/storage/createStores';
import { createTimer } from '@/lib/time/createTimer';
import type { NotificationTap } from '@/services/Notifications';
import type { PickerResult } from '@/services/ScreenTime';
import type { Services } from '@/services/Services';

import { createEventRecorder } from './createEventRecorder';
import {
  createPauseSheetController,
  type PauseSheetController,
} from './createPauseSheetController';
import { createRequestTracker } from './createRequestTracker';
import { createScreenTimeQueue } from './createScreenTimeQueue';
import { createShieldController, type ShieldController } from './createShieldController';
import { isPauseRequest, type PauseRequest } from './pauseRequest';

export interface PauseController extends Pick<
  ShieldController,
  'hasAccess' | 'activeUnlocks' | 'cancelUnlocks' | 'requestAccess'
> {
  sheet: PauseSheetController;
  /** True while the shields are removed because a ScreenTime call failed. */
  hasFault: Observable<boolean>;
  /** True after a shield reported a token outside the selection, until the next saved selection. */
  hasUnknownToken: Observable<boolean>;
  pendingRequest: Observable<PauseRequest | null>;
  syncPauseState: () => void;
  /** Drops the presses that are not yet in the history, for when the history is deleted. */
  discardRequests: () => void;
  handleNotificationTap: (tap: NotificationTap) => void;
  /** Null clears the selection. Saving a first selection turns pausing on. */
  saveSelection: (selection: PickerResult | null) => void;
  stop: () => Promise<void>;
}

/** Synchronizes the shields, the Pause sheet and the stored records until `stop` is called. */
export function createPauseController(services: Services, stores: Stores): PauseController {
  const { appState, clock, screenTime } = services;
  const queue = createScreenTimeQueue(services);
  const tracker = createRequestTracker(clock);
  const shields = createShieldController(services, stores, queue);
  const sheet = createPauseSheetController(services, tracker, shields);
  const recorder = createEventRecorder({
    services,
    stores,
    queue,
    tracker,
    isAwaitingChoice: () =>
      sheet.getValue()?.step === 'question' && appState.getStatus() !== 'background',
  });
  const hasUnknownToken = createObservable(false);
  const expiryTimer = createTimer(clock, syncPauseState);
  let tappedRequest: PauseRequest | undefined;
  let isSyncQueued = false;

  /** An Unlock that started after the press shows that an earlier process resolved the request. */
  async function recoverOpenedOutcome(request: PauseRequest): Promise<void> {
    const unlocks = await queue.guardCall(screenTime.getActiveUnlocks);
    const unlock = unlocks.find(
      ({ tokenRef, startedAt }) => tokenRef === request.tokenRef && startedAt >= request.pressedAt,
    );
    if (unlock) tracker.updateRequest(request, { outcome: 'opened', openMinutes: unlock.minutes });
  }

  async function readQueuedActions(): Promise<void> {
    const actions = await queue.guardCall(screenTime.getQueuedActions);
    if (actions.some((action) => action.isUnknownToken)) hasUnknownToken.setValue(true);
    const newRequest = tracker.receiveActions(actions);
    if (newRequest) await recoverOpenedOutcome(newRequest);
    const request = tappedRequest ?? newRequest;
    tappedRequest = undefined;
    sheet.closeIfAnswered();
    if (request) sheet.showRequest(request);
  }

  function syncPauseState(): void {
    if (isSyncQueued) return;
    isSyncQueued = true;
    void queue
      .enqueueTask(async () => {
        isSyncQueued = false;
        await readQueuedActions();
        await shields.reconcileShields();
      })
      .then(recorder.recordEvents);
  }

  const unsubscribers = [
    screenTime.onShieldAction(syncPauseState),
    stores.settings.subscribe(syncPauseState),
    stores.appSelection.subscribe(syncPauseState),
    stores.insteadItems.subscribe(syncPauseState),
    sheet.subscribe(recorder.recordEvents),
    appState.onChange((status) => {
      sheet.handleAppStatus(status);
      if (status === 'active') syncPauseState();
      if (status === 'background') recorder.recordEvents();
    }),
    shields.activeUnlocks.subscribe((unlocks) => {
      const endTimes = unlocks.map((unlock) => Date.parse(unlock.endsAt));
      if (endTimes.length > 0)
        expiryTimer.restart(Math.min(...endTimes) - clock.getNow().getTime());
      else expiryTimer.cancel();
    }),
  ];
  syncPauseState();

  return {
    sheet,
    hasAccess: shields.hasAccess,
    activeUnlocks: shields.activeUnlocks,
    cancelUnlocks: shields.cancelUnlocks,
    requestAccess: shields.requestAccess,
    hasFault: queue.hasFault,
    hasUnknownToken,
    pendingRequest: recorder.pendingRequest,
    syncPauseState,
    discardRequests: () => {
      tracker.discardRequests();
      recorder.recordEvents();
    },
    handleNotificationTap: ({ data }) => {
      if (!isPauseRequest(data)) return;
      tappedRequest = data;
      syncPauseState();
    },
    saveSelection: (selection) => {
      const isFirstSelection = selection !== null && stores.appSelection.getValue().data === null;
      const updatedAt = clock.getNow().toISOString();
      void stores.appSelection.update(() => selection && { ...selection, updatedAt });
      if (isFirstSelection)
        void stores.settings.update((settings) => ({ ...settings, pausingEnabled: true }));
      hasUnknownToken.setValue(false);
    },
    stop: async () => {
      // `stop` can be called twice, so `splice` empties the array.
      for (const unsubscribe of unsubscribers.splice(0)) unsubscribe();
      expiryTimer.cancel();
      recorder.stop();
      await queue.stop();
    },
  };
}
