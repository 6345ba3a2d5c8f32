import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/ServicesContext';

const MAX_BACKGROUND_MINUTES = 10;

/** Calls `onTimeout` when the app returns after `MAX_BACKGROUND_MINUTES` in the background. */
export function useBackgroundTimeout(onTimeout: () => void): void {
  const { appState, clock } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    let backgroundTime: Date | null = null;
    return appState.onChange((status) => {
      const now = clock.getNow();
      if (backgroundTime && differenceInMinutes(now, backgroundTime) >= MAX_BACKGROUND_MINUTES)
        handleTimeout();
      backgroundTime = status === 'background' ? now : null;
    });
  }, [appState, clock]);
}
