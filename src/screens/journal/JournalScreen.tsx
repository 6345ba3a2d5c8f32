import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { TabHeader } from '@/components/ui/TabHeader';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useObservable } from '@/hooks/useObservable';

import { LockedJournal } from './LockedJournal';
import { UnlockedJournal } from './UnlockedJournal';

export function JournalScreen(): ReactNode {
  const { journalLock, pause } = useRuntime();
  const { hideSnackbar } = useSnackbar();
  const isLocked = useObservable(journalLock.isLocked);
  const isTabSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === 'Journal',
  );

  // Only selecting the tab prompts by itself. Regaining focus or the foreground does not, because
  // the Pause sheet or a linked practice may be about to open.
  useEffect(() => {
    if (isTabSelected && pause.sheet.getValue() === null) void journalLock.requestUnlock();
  }, [isTabSelected, journalLock, pause]);

  // Undo must not change a locked journal.
  useEffect(() => journalLock.isLocked.subscribe(hideSnackbar), [journalLock, hideSnackbar]);

  const header = <TabHeader title="Journal" />;
  return isLocked ? <LockedJournal header={header} /> : <UnlockedJournal header={header} />;
}
