import type { Clock } from '@/services/Clock';

const TIMEOUT_MILLISECONDS = 3000;

/** Rejects if a ScreenTime call that does not wait for the user takes longer than 3 s. */
export function callWithTimeout<Result>(
  clock: Clock,
  call: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const result = call();
    const cancelTimeout = clock.scheduleTimeout(() => {
      reject(new Error(`ScreenTime call timed out after ${TIMEOUT_MILLISECONDS} ms`));
    }, TIMEOUT_MILLISECONDS);
    result.finally(cancelTimeout).then(resolve, reject);
  });
}
