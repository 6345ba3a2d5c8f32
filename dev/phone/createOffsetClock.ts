import type { Clock } from '@/services/Clock';

import { findEarliestTimeout, type PendingTimeout } from '../fakes/findEarliestTimeout';

export interface OffsetClock extends Clock {
  /** Moves wall and monotonic time forward, running each due timeout at its own time. */
  advanceSeconds: (seconds: number) => Promise<void>;
  /** Detaches the clock from real time. Afterwards only `advanceSeconds` moves it. */
  freezeTime: () => void;
}

/**
 * A clock that starts at `startTime` and runs at the speed of `realClock`. `flushPromises` must
 * resolve after every pending promise continuation has run.
 */
export function createOffsetClock(
  realClock: Clock,
  startTime: Date,
  flushPromises: () => Promise<void>,
): OffsetClock {
  const pendingTimeouts = new Set<PendingTimeout>();
  let offsetMilliseconds = -realClock.getMonotonicMilliseconds();
  let frozenRealMilliseconds: number | null = null;
  let cancelRealTimeout: (() => void) | undefined;

  function getMonotonicMilliseconds(): number {
    return (frozenRealMilliseconds ?? realClock.getMonotonicMilliseconds()) + offsetMilliseconds;
  }

  function moveForwardTo(milliseconds: number): void {
    offsetMilliseconds += Math.max(0, milliseconds - getMonotonicMilliseconds());
  }

  function runTimeout(timeout: PendingTimeout): void {
    pendingTimeouts.delete(timeout);
    moveForwardTo(timeout.dueMilliseconds);
    restartRealTimeout();
    timeout.callback();
  }

  function restartRealTimeout(): void {
    cancelRealTimeout?.();
    const timeout = findEarliestTimeout(pendingTimeouts);
    if (!timeout || frozenRealMilliseconds !== null) return;
    cancelRealTimeout = realClock.scheduleTimeout(
      () => runTimeout(timeout),
      timeout.dueMilliseconds - getMonotonicMilliseconds(),
    );
  }

  return {
    getNow: () => new Date(startTime.getTime() + getMonotonicMilliseconds()),
    getMonotonicMilliseconds,
    scheduleTimeout: (callback, delayMilliseconds) => {
      const timeout = { callback, dueMilliseconds: getMonotonicMilliseconds() + delayMilliseconds };
      pendingTimeouts.add(timeout);
      restartRealTimeout();
      return () => {
        pendingTimeouts.delete(timeout);
        restartRealTimeout();
      };
    },
    advanceSeconds: async (seconds) => {
      const targetMilliseconds = getMonotonicMilliseconds() + seconds * 1000;
      let timeout = findEarliestTimeout(pendingTimeouts);
      while (timeout && timeout.dueMilliseconds <= targetMilliseconds) {
        runTimeout(timeout);
        await flushPromises();
        timeout = findEarliestTimeout(pendingTimeouts);
      }
      moveForwardTo(targetMilliseconds);
      restartRealTimeout();
    },
    freezeTime: () => {
      frozenRealMilliseconds ??= realClock.getMonotonicMilliseconds();
      restartRealTimeout();
    },
  };
}
