import { createObservable, type Observable } from '@/lib/createObservable';
import type { Stores } from '@/lib/storage/createStores';
import { RECOVERY_SETTINGS } from '@/lib/storage/storeDefinitions';
import type { AuthenticationResult } from '@/services/Authentication';
import type { Services } from '@/services/Services';

export type LockChangeResult = 'changed' | 'rejected' | 'noPasscode' | 'settingsUnreadable';

export interface JournalLock {
  /** True while the lock is enabled and the owner has not authenticated since the last background. */
  isLocked: Observable<boolean>;
  /** Shows the system prompt if the journal is locked. A device without a passcode unlocks. */
  requestUnlock: () => Promise<void>;
  /** Changes `journalLockEnabled` after authentication, even if the journal is unlocked. */
  setEnabled: (isEnabled: boolean) => Promise<LockChangeResult>;
  stop: () => void;
}

export function createJournalLock(
  { appState, authentication }: Services,
  { settings }: Stores,
): JournalLock {
  const isLocked = createObservable(true);
  let isAuthenticated = false;
  let isPromptVisible = false;
  let backgroundCount = 0;

  function updateIsLocked(): void {
    const { journalLockEnabled } = settings.getValue().data ?? RECOVERY_SETTINGS;
    isLocked.setValue(journalLockEnabled && !isAuthenticated);
  }

  function setAuthenticated(value: boolean): void {
    isAuthenticated = value;
    updateIsLocked();
  }

  async function authenticateOwner(promptMessage: string): Promise<AuthenticationResult> {
    if (isPromptVisible) return 'rejected';
    isPromptVisible = true;
    const initialBackgroundCount = backgroundCount;
    try {
      const result = await authentication.authenticateOwner(promptMessage);
      // The result is stale if the app entered the background during the prompt.
      return backgroundCount === initialBackgroundCount ? result : 'rejected';
    } finally {
      isPromptVisible = false;
    }
  }

  const unsubscribeSettings = settings.subscribe(updateIsLocked);
  const unsubscribeAppState = appState.onChange((status) => {
    // The Face ID prompt itself makes the app inactive, so only the background locks.
    if (status !== 'background') return;
    backgroundCount += 1;
    setAuthenticated(false);
  });
  updateIsLocked();

  return {
    isLocked,
    requestUnlock: async () => {
      if (!isLocked.getValue()) return;
      if ((await authenticateOwner('Unlock your journal')) !== 'rejected') setAuthenticated(true);
    },
    setEnabled: async (isEnabled) => {
      const result = await authenticateOwner(`Turn ${isEnabled ? 'on' : 'off'} the journal lock`);
      if (result === 'rejected') return 'rejected';
      if (result === 'unavailable' && isEnabled) return 'noPasscode';
      isAuthenticated = false;
      await settings.update((data) => ({ ...data, journalLockEnabled: isEnabled }));
      updateIsLocked();
      return settings.getValue().status === 'ready' ? 'changed' : 'settingsUnreadable';
    },
    stop: () => {
      unsubscribeSettings();
      unsubscribeAppState();
    },
  };
}
