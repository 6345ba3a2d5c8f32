import pLimit from 'p-limit';

import type { Stores } from '@/lib/storage/createStores';
import { createTimer } from '@/lib/time/createTimer';
import type { Services } from '@/services/Services';

import type { RequestTracker, TrackedRequest } from './createRequestTracker';
import type { ScreenTimeQueue } from './createScreenTimeQueue';
import { upsertPauseEvent } from './pauseEvents';

export interface EventRecorder {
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
  const dismissalTimer = createTimer(services.clock, recordEvents);
  let isStopped = false;

  function scheduleNextDismissal(): void {
    const delays = tracker
      .getRequests()
      .filter((request) => tracker.buildEvent(request) === null)
      .map(tracker.getDismissalDelay)
      .filter(Number.isFinite);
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
    if (isStopped || isAwaitingChoice()) return;
    scheduleNextDismissal();

    const records = tracker.getRequests().flatMap((request) => {
      const event = tracker.buildEvent(request);
      if (!event) return [];
      const isComplete = request.storedOutcome === event.outcome && request.actionIds.length === 0;
      return isComplete ? [] : [{ request, event }];
    });
    if (records.length === 0) return;

    const isSaved = await stores.pauseEvents.update((events) =>
      records.map(({ event }) => event).reduce(upsertPauseEvent, events),
    );
    if (!isSaved) return;
    for (const { request, event } of records) {
      tracker.updateRequest(request, { storedOutcome: event.outcome });
      await acknowledgeActions(request);
    }
  }

  function recordEvents(): void {
    void enqueueOperation(storeFinishedRequests);
  }

  return {
    recordEvents,
    stop: () => {
      isStopped = true;
      dismissalTimer.cancel();
    },
  };
}
