import { useRuntime } from '@/contexts/RuntimeContext';
import type { Settings } from '@/lib/storage/schemas';
import { RECOVERY_SETTINGS } from '@/lib/storage/storeDefinitions';

import { useStore } from './useStore';

interface SettingsAccess {
  /** `RECOVERY_SETTINGS` while the store is unreadable; `updateSettings` then has no effect. */
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
}

export function useSettings(): SettingsAccess {
  const { stores } = useRuntime();
  return {
    settings: useStore('settings').data ?? RECOVERY_SETTINGS,
    updateSettings: (changes) =>
      void stores.settings.update((settings) => ({ ...settings, ...changes })),
  };
}
