import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createPracticeTimer, type PracticeTimer } from '@/lib/practice/createPracticeTimer';

import { useIsPauseSheetOpen } from './useIsPauseSheetOpen';
import { useObservable } from './useObservable';

/**
 * Runs a timer from mount and keeps the screen awake while it runs. Leaving the app or opening the
 * Pause sheet pauses it until `start` is called again. `durationSeconds` is read on mount only.
 */
export function usePracticeTimer(durationSeconds: number, onFinish: () => void): PracticeTimer {
  const { appState, clock, keepAwake } = useServices();
  const [timer] = useState(() => createPracticeTimer(clock, durationSeconds));
  const status = useObservable(timer.status);
  const isPauseSheetOpen = useIsPauseSheetOpen();
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    timer.start();
    return timer.pause;
  }, [timer]);

  useEffect(() => {
    function pauseIfHidden(): void {
      if (isPauseSheetOpen || appState.getStatus() !== 'active') timer.pause();
    }
    pauseIfHidden();
    return appState.onChange(pauseIfHidden);
  }, [appState, isPauseSheetOpen, timer]);

  useEffect(() => {
    if (status === 'running') return keepAwake.acquireWakeLock();
    if (status === 'finished') handleFinish();
  }, [keepAwake, status]);

  return timer;
}
