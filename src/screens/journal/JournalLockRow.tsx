import { useState, type ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useSettings } from '@/hooks/useSettings';
import type { LockChangeResult } from '@/lib/journal/createJournalLock';

const RESULT_MESSAGES: Partial<Record<LockChangeResult, string>> = {
  noPasscode: 'The lock needs an iPhone passcode. You can set one in Settings.',
  settingsUnreadable: "Couldn't open your settings, so the lock stays on.",
};

export function JournalLockRow(): ReactNode {
  const { journalLock } = useRuntime();
  const { settings } = useSettings();
  const { showSnackbar } = useSnackbar();
  // Keeps the switch from sliding back while the system prompt is visible.
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    setPendingValue(isEnabled);
    const message = RESULT_MESSAGES[await journalLock.setEnabled(isEnabled)];
    setPendingValue(null);
    if (message !== undefined) showSnackbar({ message });
  }

  return (
    <SwitchRow
      icon="face-recognition"
      title="Lock journal"
      subtitle="With Face ID or your passcode"
      value={pendingValue ?? settings.journalLockEnabled}
      onValueChange={(isEnabled) => void setLockEnabled(isEnabled)}
    />
  );
}
