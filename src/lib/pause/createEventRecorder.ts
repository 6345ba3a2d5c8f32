import pLimit from 'p-limit';

import { createObservable, type Observable } from '@/lib/createObservable';
import type { Stores } from '@/lib/storage/createStores';
import { createTimer } from '@/lib/time/createTimer';
import type { Services } from '@/services/Services';

import type { RequestTracker, TrackedRequest } from './createRequestTracker';
import type { ScreenTimeQueue } from './createScreenTimeQueue';
import { upsertPauseEvents } from './pauseEvents';
import type { PauseRequest } from './pauseRequest';

export interface EventRecorder {
  /** The newest shield press that is neither answered nor dismissed. Its shield points to Ajar. */
  pendingRequest: Observable<PauseRequest | null>;
  /** Stores a PauseEvent for each finished request, then acknowledges its action files. */
  recordEvents: () => void;
  stop: () => void;
}

interface EventRecorderDependencies {
  services: Services;
  stores: Stores;
  queue: ScreenTimeQueue;
  tracker: RequestTracker;
  /** Reading and writing a long history blocks JavaScript, so it waits while this is true. */
  isAwaitingChoice: () => boolean;
}

export function createEventRecorder({
  services,
  stores,
  queue,
  tracker,
  isAwaitingChoice,
}: EventRecorderDependencies): EventRecorder {
  const enqueueOperation = pLimit(1);
  const pendingRequest = createObservable<PauseRequest | null>(null);
  const dismissalTimer = createTimer(services.clock, recordEvents);
  let isStopped = false;

  function updatePendingRequests(): void {
    const requests = tracker
      .getRequests()
      .filter((request) => tracker.buildEvent(request) === null);
    pendingRequest.setValue(requests.findLast(({ actionIds }) => actionIds.length > 0) ?? null);

    const delays = requests.map(tracker.getDismissalDelay).filter(Number.isFinite);
    if (delays.length > 0) dismissalTimer.restart(Math.min(...delays));
    else dismissalTimer.cancel();
  }

  async function acknowledgeActions(request: TrackedRequest): Promise<void> {
    for (const actionId of request.actionIds) {
      const isAcknowledged = await queue.enqueueTask(async () => {
        await queue.guardCall(() => services.screenTime.acknowledgeAction(actionId));
        const { actionIds } = tracker.trackRequest(request);
        tracker.updateRequest(request, { actionIds: actionIds.filter((id) => id !== actionId) });
        return true;
      });
      if (!isAcknowledged) return;
    }
  }

  async function storeFinishedRequests(): Promise<void> {
    const records = tracker.getRequests().flatMap((request) => {
      const event = tracker.buildEvent(request);
      if (!event) return [];
      // An event enters the store once, so that it cannot return after the user deletes it.
      const isNew = request.recordedOutcome !== event.outcome;
      return isNew || request.actionIds.length > 0 ? [{ request, event, isNew }] : [];
    });
    if (records.length === 0) return;

    const newEvents = records.filter(({ isNew }) => isNew).map(({ event }) => event);
    const isSaved = await stores.pauseEvents.update((events) =>
      upsertPauseEvents(events, newEvents),
    );
    if (stores.pauseEvents.getValue().status !== 'ready') return;
    for (const { request, event } of records) {
      tracker.updateRequest(request, { recordedOutcome: event.outcome });
      if (isSaved) await acknowledgeActions(request);
    }
  }

  function recordEvents(): void {
    void enqueueOperation(async () => {
      if (isStopped || isAwaitingChoice()) return;
      updatePendingRequests();
      await storeFinishedRequests();
    });
  }

  return {
    pendingRequest,
    recordEvents,
    stop: () => {
      isStopped = true;
      dismissalTimer.cancel();
    },
  };
}
