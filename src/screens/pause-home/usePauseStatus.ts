import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';
import { useStore } from '@/hooks/useStore';
import { getPauseStatus, type PauseStatus } from '@/lib/pause/getPauseStatus';

export function usePauseStatus(): PauseStatus {
  const { pause } = useRuntime();
  return getPauseStatus({
    settings: useStore('settings').data,
    selection: useStore('appSelection').data,
    hasAccess: useObservable(pause.hasAccess),
    hasFault: useObservable(pause.hasFault),
    activeUnlocks: useObservable(pause.activeUnlocks),
  });
}
