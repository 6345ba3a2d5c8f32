import { useSyncExternalStore } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

/** Renders again only when the primitive that `selectValue` derives from the position changes. */
export function usePlayerPosition<Value extends number | undefined>(
  selectValue: (positionSeconds: number) => Value,
): Value {
  const { positionSeconds } = useRuntime().player;
  return useSyncExternalStore(positionSeconds.subscribe, () =>
    selectValue(positionSeconds.getValue()),
  );
}
