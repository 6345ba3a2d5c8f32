import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';

import { EntryEditor } from './EntryEditor';
import { LockedJournal } from './LockedJournal';
import { useEntryDraft } from './useEntryDraft';

/** A null `entryId` starts a new entry. */
type JournalEditorScreenProps = StaticScreenProps<{ entryId: string | null }>;

export function JournalEditorScreen({ route }: JournalEditorScreenProps): ReactNode {
  const isLocked = useObservable(useRuntime().journalLock.isLocked);
  // Held above the lock, so that unlocking returns to the same draft.
  const draft = useEntryDraft(route.params.entryId);

  if (isLocked) return <LockedJournal header={<ScreenHeader title="Journal" />} />;
  return <EntryEditor draft={draft} />;
}
