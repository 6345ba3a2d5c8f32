import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';

export function useIsReduceMotionEnabled(): boolean {
  const { accessibility } = useServices();
  return useSyncExternalStore(
    accessibility.onReduceMotionChange,
    accessibility.isReduceMotionEnabled,
  );
}
