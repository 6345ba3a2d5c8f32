import { createObservable, type Observable } from '@/lib/createObservable';
import type { AppStatus } from '@/services/AppState';
import type { Services } from '@/services/Services';

import type { RequestTracker, TrackedRequest } from './createRequestTracker';
import type { ShieldController } from './createShieldController';
import type { PauseRequest } from './pauseRequest';

type PauseSheetState = { request: PauseRequest } & (
  | { step: 'question' | 'putDown' }
  /** `endsAt` is null if `removeShield` failed, which removes every shield. */
  | { step: 'opened'; endsAt: string | null }
);

/** Null while the sheet is closed. */
export interface PauseSheetController extends Observable<PauseSheetState | null> {
  showRequest: (request: PauseRequest) => void;
  setHope: (hope: string) => void;
  chooseOpen: (minutes: number) => Promise<void>;
  choosePutDown: () => void;
  closeSheet: () => void;
  /** Closes the question if a press on the shield has answered it. */
  closeIfAnswered: () => void;
  handleAppStatus: (status: AppStatus) => void;
}

export function createPauseSheetController(
  { appState, clock, notifications }: Services,
  tracker: RequestTracker,
  shields: ShieldController,
): PauseSheetController {
  const state = createObservable<PauseSheetState | null>(null);
  /** The request whose `removeShield` call is in flight. */
  let openingRequest: PauseRequest | null = null;

  function updateCurrentRequest(changes: Partial<TrackedRequest>): void {
    const request = state.getValue()?.request;
    if (request) tracker.updateRequest(request, changes);
  }

  function setVisibility(isVisible: boolean): void {
    updateCurrentRequest({ hiddenAtMilliseconds: isVisible ? null : clock.getNow().getTime() });
  }

  function closeSheet(): void {
    setVisibility(false);
    state.setValue(null);
  }

  /** Returns null if the request already has an outcome, so a double tap is recorded once. */
  function resolveCurrentRequest(
    resolution: Pick<TrackedRequest, 'outcome' | 'openMinutes'>,
  ): PauseRequest | null {
    const request = state.getValue()?.request;
    if (!request || tracker.trackRequest(request).outcome !== null) return null;
    tracker.updateRequest(request, resolution);
    void notifications.dismissDelivered(request.eventId);
    return request;
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    closeSheet,
    showRequest: (request) => {
      if (tracker.trackRequest(request).outcome !== null) return;
      if (state.getValue()?.request.eventId !== request.eventId) {
        setVisibility(false);
        state.setValue({ request, step: 'question' });
      }
      setVisibility(appState.getStatus() !== 'background');
    },
    setHope: (hope) => updateCurrentRequest({ hope }),
    chooseOpen: async (minutes) => {
      const request = resolveCurrentRequest({ outcome: 'opened', openMinutes: minutes });
      if (!request) return;
      openingRequest = request;
      const unlock = await shields.startUnlock(request.tokenRef, minutes);
      openingRequest = null;
      if (state.getValue()?.request !== request) return;
      state.setValue({ request, step: 'opened', endsAt: unlock?.endsAt ?? null });
    },
    choosePutDown: () => {
      const request = resolveCurrentRequest({ outcome: 'put_down', openMinutes: null });
      if (request) state.setValue({ request, step: 'putDown' });
    },
    closeIfAnswered: () => {
      const sheet = state.getValue();
      if (sheet?.step !== 'question' || sheet.request === openingRequest) return;
      if (tracker.trackRequest(sheet.request).outcome !== null) closeSheet();
    },
    handleAppStatus: (status) => {
      const sheet = state.getValue();
      if (!sheet) return;
      if (status === 'background') {
        // Leaving the opened result means that the user went back to their app.
        if (sheet.step === 'opened') closeSheet();
        else setVisibility(false);
      } else if (status === 'active') {
        if (tracker.getDismissalDelay(sheet.request) === 0) state.setValue(null);
        else setVisibility(true);
      }
    },
  };
}
