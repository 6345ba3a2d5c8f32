import pLimit from 'p-limit';

import { createObservable, type MutableObservable } from '@/lib/createObservable';
import type { Services } from '@/services/Services';

import { callWithTimeout } from './callWithTimeout';

/** Serializes every change to the shields, and removes the shields when one fails. */
export interface ScreenTimeQueue {
  /** True from a failed task until the next successful sync. */
  hasFault: MutableObservable<boolean>;
  /** Resolves to null if `task` fails. */
  enqueueTask: <Result>(task: () => Promise<Result>) => Promise<Result | null>;
  /** Wraps each ScreenTime call inside a task. Rejects on timeout and after `stop`. */
  guardCall: <Result>(call: () => Promise<Result>) => Promise<Result>;
  /** Resolves when the call in flight has ended. No call starts afterwards. */
  stop: () => Promise<void>;
}

export function createScreenTimeQueue({ clock, screenTime }: Services): ScreenTimeQueue {
  const enqueueOperation = pLimit(1);
  const hasFault = createObservable(false);
  let isStopped = false;

  return {
    hasFault,
    enqueueTask: (task) =>
      enqueueOperation(async () => {
        try {
          return await task();
        } catch {
          if (isStopped) return null;
          screenTime.removeAllShields();
          hasFault.setValue(true);
          return null;
        }
      }),
    guardCall: async (call) => {
      if (isStopped) throw new Error('ScreenTime was called after the queue stopped');
      return callWithTimeout(clock, call);
    },
    stop: async () => {
      isStopped = true;
      await enqueueOperation(() => undefined);
    },
  };
}
