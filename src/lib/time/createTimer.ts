import type { CancelTimeout, Clock } from '@/services/Clock';

/** A one-shot timer with at most one pending timeout. */
export interface Timer {
  restart: (delayMilliseconds: number) => void;
  cancel: () => void;
}

export function createTimer(clock: Clock, callback: () => void): Timer {
  let cancelTimeout: CancelTimeout | undefined;
  return {
    restart: (delayMilliseconds) => {
      cancelTimeout?.();
      cancelTimeout = clock.scheduleTimeout(callback, delayMilliseconds);
    },
    cancel: () => cancelTimeout?.(),
  };
}
