import { createObservable, type Observable } from '@/lib/createObservable';
import { createTimer } from '@/lib/time/createTimer';
import type { Clock } from '@/services/Clock';

type PracticeStatus = 'idle' | 'running' | 'paused' | 'finished';

/** Measures running time on the monotonic clock, so that a late timeout causes no drift. */
export interface PracticeTimer {
  durationSeconds: number;
  status: Observable<PracticeStatus>;
  /** Whole seconds. After a stall it skips to the current value. */
  elapsedSeconds: Observable<number>;
  getElapsedMilliseconds: () => number;
  /** Also resumes a paused timer. */
  start: () => void;
  pause: () => void;
}

export function createPracticeTimer(clock: Clock, durationSeconds: number): PracticeTimer {
  const status = createObservable<PracticeStatus>('idle');
  const elapsedSeconds = createObservable(0);
  const tickTimer = createTimer(clock, handleTick);
  let accumulatedMilliseconds = 0;
  let startedAtMilliseconds = 0;

  function getElapsedMilliseconds(): number {
    if (status.getValue() !== 'running') return accumulatedMilliseconds;
    const runningMilliseconds = clock.getMonotonicMilliseconds() - startedAtMilliseconds;
    return Math.min(accumulatedMilliseconds + runningMilliseconds, durationSeconds * 1000);
  }

  function stopTicking(nextStatus: PracticeStatus): void {
    tickTimer.cancel();
    accumulatedMilliseconds = getElapsedMilliseconds();
    status.setValue(nextStatus);
  }

  function handleTick(): void {
    const elapsedMilliseconds = getElapsedMilliseconds();
    elapsedSeconds.setValue(Math.floor(elapsedMilliseconds / 1000));
    if (elapsedSeconds.getValue() === durationSeconds) stopTicking('finished');
    else tickTimer.restart(1000 - (elapsedMilliseconds % 1000));
  }

  return {
    durationSeconds,
    status,
    elapsedSeconds,
    getElapsedMilliseconds,
    start: () => {
      if (status.getValue() === 'running' || status.getValue() === 'finished') return;
      startedAtMilliseconds = clock.getMonotonicMilliseconds();
      status.setValue('running');
      handleTick();
    },
    pause: () => {
      if (status.getValue() === 'running') stopTicking('paused');
    },
  };
}
