import { normalizeSingleLine } from '@/lib/text/normalizeSingleLine';
import type { PauseEvent } from '@/lib/storage/schemas';
import type { Clock } from '@/services/Clock';
import type { QueuedAction } from '@/services/ScreenTime';

import type { PauseRequest } from './pauseRequest';

const DISMISSAL_DELAY_MILLISECONDS = 60_000;
const MAX_REQUEST_AGE_MILLISECONDS = 10 * 60_000;

export interface TrackedRequest extends PauseRequest {
  /** Null while the request is pending or dismissed. */
  outcome: 'opened' | 'put_down' | null;
  openMinutes: number | null;
  hope: string;
  /** When the user left the sheet, or the time of the press. Null while the sheet is visible. */
  hiddenAtMilliseconds: number | null;
  /** The unacknowledged action files, the pending request first. */
  actionIds: string[];
  /** The outcome that was last passed to the store. */
  recordedOutcome: PauseEvent['outcome'] | null;
}

/** The state of each request that this runtime has seen. */
export interface RequestTracker {
  /** Returns the tracked state of `request`, adding it if it is new. */
  trackRequest: (request: PauseRequest) => TrackedRequest;
  updateRequest: (request: PauseRequest, changes: Partial<TrackedRequest>) => void;
  /** Tracks `actions`. Returns the newest pending request that is recent and not seen before. */
  receiveActions: (actions: readonly QueuedAction[]) => PauseRequest | undefined;
  getRequests: () => TrackedRequest[];
  /** Finishes every request without an event. A later answer on its sheet is still recorded. */
  discardRequests: () => void;
  /** Milliseconds until a pending request is dismissed: 0 if due, Infinity while visible. */
  getDismissalDelay: (request: PauseRequest) => number;
  /** Null while the request is pending. */
  buildEvent: (request: PauseRequest) => PauseEvent | null;
}

export function createRequestTracker(clock: Clock): RequestTracker {
  const requests = new Map<string, TrackedRequest>();

  /** The absolute value keeps a clock that was set back from postponing a deadline for hours. */
  function getElapsedMilliseconds(sinceMilliseconds: number): number {
    return Math.abs(clock.getNow().getTime() - sinceMilliseconds);
  }

  function trackRequest({
    eventId,
    tokenRef,
    pressedAt,
    hour,
    weekday,
  }: PauseRequest): TrackedRequest {
    const request = requests.get(eventId) ?? {
      eventId,
      tokenRef,
      pressedAt,
      hour,
      weekday,
      outcome: null,
      openMinutes: null,
      hope: '',
      hiddenAtMilliseconds: Date.parse(pressedAt),
      actionIds: [],
      recordedOutcome: null,
    };
    requests.set(eventId, request);
    return request;
  }

  function updateRequest(request: PauseRequest, changes: Partial<TrackedRequest>): void {
    requests.set(request.eventId, { ...trackRequest(request), ...changes });
  }

  function trackAction(action: QueuedAction): void {
    const { actionIds, outcome } = trackRequest(action);
    if (actionIds.includes(action.id)) return;
    if (action.outcome === null) {
      // Acknowledged first: a termination in between must not leave the request pending again.
      updateRequest(action, { actionIds: [action.id, ...actionIds] });
      return;
    }
    updateRequest(action, { actionIds: [...actionIds, action.id] });
    if (outcome === null)
      updateRequest(action, { outcome: action.outcome, openMinutes: action.openMinutes });
  }

  function getDismissalDelay(request: PauseRequest): number {
    const { hiddenAtMilliseconds } = trackRequest(request);
    if (hiddenAtMilliseconds === null) return Infinity;
    return Math.max(0, DISMISSAL_DELAY_MILLISECONDS - getElapsedMilliseconds(hiddenAtMilliseconds));
  }

  return {
    trackRequest,
    updateRequest,
    getDismissalDelay,
    getRequests: () => [...requests.values()],
    discardRequests: () => {
      for (const request of requests.values()) {
        updateRequest(request, {
          hope: '',
          // Makes the dismissal due at any clock time.
          hiddenAtMilliseconds: -Infinity,
          recordedOutcome: request.outcome ?? 'dismissed',
        });
      }
    },
    receiveActions: (actions) => {
      const unseenActions = actions.filter((action) => !requests.has(action.eventId));
      actions.forEach(trackAction);
      return unseenActions.findLast(
        (action) =>
          trackRequest(action).outcome === null &&
          getElapsedMilliseconds(Date.parse(action.pressedAt)) < MAX_REQUEST_AGE_MILLISECONDS,
      );
    },
    buildEvent: (request) => {
      const { eventId, pressedAt, hour, weekday, outcome, openMinutes, hope } =
        trackRequest(request);
      if (outcome === null && getDismissalDelay(request) > 0) return null;
      return {
        id: eventId,
        kind: 'pause',
        at: pressedAt,
        hour,
        weekday,
        outcome: outcome ?? 'dismissed',
        openMinutes,
        hope: normalizeSingleLine(hope) || null,
        appLabel: null,
      };
    },
  };
}
