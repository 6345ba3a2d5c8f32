import type { Clock } from '@/services/Clock';

export interface FakeClock extends Clock {
  /** Moves time forward, running each due timeout at its own time. */
  advanceSeconds: (seconds: number) => Promise<void>;
  /** Moves time forward at once, then runs the overdue timeouts, as after a blocked thread. */
  stallSeconds: (seconds: number) => Promise<void>;
  /** Changes the wall clock alone, as the user or a time sync can. */
  setWallClock: (now: Date) => void;
  getPendingTimeoutCount: () => number;
}

interface PendingTimeout {
  callback: () => void;
  dueMilliseconds: number;
}

/** `flushPromises` must resolve after every pending promise continuation has run. */
export function createFakeClock(startTime: Date, flushPromises: () => Promise<void>): FakeClock {
  const pendingTimeouts = new Set<PendingTimeout>();
  let monotonicMilliseconds = 0;
  let wallClockOffset = startTime.getTime();

  function findNextTimeout(limitMilliseconds: number): PendingTimeout | undefined {
    return [...pendingTimeouts]
      .filter((timeout) => timeout.dueMilliseconds <= limitMilliseconds)
      .sort((first, second) => first.dueMilliseconds - second.dueMilliseconds)[0];
  }

  async function advanceSeconds(seconds: number): Promise<void> {
    const targetMilliseconds = monotonicMilliseconds + seconds * 1000;
    await flushPromises();
    let timeout = findNextTimeout(targetMilliseconds);
    while (timeout) {
      pendingTimeouts.delete(timeout);
      monotonicMilliseconds = Math.max(monotonicMilliseconds, timeout.dueMilliseconds);
      timeout.callback();
      await flushPromises();
      timeout = findNextTimeout(targetMilliseconds);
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
