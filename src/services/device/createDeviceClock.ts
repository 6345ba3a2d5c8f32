import type { Clock } from '@/services/Clock';

export function createDeviceClock(): Clock {
  return {
    getNow: () => new Date(),
    getMonotonicMilliseconds: () => performance.now(),
    scheduleTimeout: (callback, delayMilliseconds) => {
      const timeoutId = setTimeout(callback, delayMilliseconds);
      return () => clearTimeout(timeoutId);
    },
  };
}
