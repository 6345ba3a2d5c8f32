import { useRuntime } from '@/contexts/RuntimeContext';

import { useObservable } from './useObservable';

export function useIsPauseSheetOpen(): boolean {
  return useObservable(useRuntime().pause.sheet) !== null;
}
