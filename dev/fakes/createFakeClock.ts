import type { Clock } from '@/services/Clock';

import { findEarliestTimeout, type PendingTimeout } from './findEarliestTimeout';

export interface FakeClock extends Clock {
  /** Moves time forward, running each due timeout at its own time. */
  advanceSeconds: (seconds: number) => Promise<void>;
  /** Moves time forward at once, then runs the overdue timeouts, as after a blocked thread. */
  stallSeconds: (seconds: number) => Promise<void>;
  /** Changes the wall clock alone, as the user or a time sync can. */
  setWallClock: (now: Date) => void;
  getPendingTimeoutCount: () => number;
}

/** `flushPromises` must resolve after every pending promise continuation has run. */
export function createFakeClock(startTime: Date, flushPromises: () => Promise<void>): FakeClock {
  const pendingTimeouts = new Set<PendingTimeout>();
  let monotonicMilliseconds = 0;
  let wallClockOffset = startTime.getTime();

  async function advanceSeconds(seconds: number): Promise<void> {
    const targetMilliseconds = monotonicMilliseconds + seconds * 1000;
    await flushPromises();
    let timeout = findEarliestTimeout(pendingTimeouts);
    while (timeout && timeout.dueMilliseconds <= targetMilliseconds) {
      pendingTimeouts.delete(timeout);
      monotonicMilliseconds = Math.max(monotonicMilliseconds, timeout.dueMilliseconds);
      timeout.callback();
      await flushPromises();
      timeout = findEarliestTimeout(pendingTimeouts);
    }
    monotonicMilliseconds = targetMilliseconds;
  }

  return {
    getNow: () => new Date(wallClockOffset + monotonicMilliseconds),
    getMonotonicMilliseconds: () => monotonicMilliseconds,
    scheduleTimeout: (callback, delayMilliseconds) => {
      const timeout = { callback, dueMilliseconds: monotonicMilliseconds + delayMilliseconds };
      pendingTimeouts.add(timeout);
      return () => pendingTimeouts.delete(timeout);
    },
    advanceSeconds,
    stallSeconds: (seconds) => {
      monotonicMilliseconds += seconds * 1000;
      return advanceSeconds(0);
    },
    setWallClock: (now) => {
      wallClockOffset = now.getTime() - monotonicMilliseconds;
    },
    getPendingTimeoutCount: () => pendingTimeouts.size,
  };
}
