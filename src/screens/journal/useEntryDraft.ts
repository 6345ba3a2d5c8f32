import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { createEntryDraft, type EntryDraft } from '@/lib/journal/createEntryDraft';
import { upsertEntry } from '@/lib/journal/journalEntries';
import { pickPrompt } from '@/lib/journal/promptSelection';
import type { JournalEntry } from '@/lib/storage/schemas';
import type { Services } from '@/services/Services';

function buildBlankEntry({ clock, createId }: Services): JournalEntry {
  const createdAt = clock.getNow().toISOString();
  const promptId = pickPrompt(null, Math.random()).id;
  return { id: createId(), createdAt, updatedAt: createdAt, promptId, body: '' };
}

/** Opens the entry `entryId`, or a new one, and saves it when editing is interrupted or ends. */
export function useEntryDraft(entryId: string | null): EntryDraft {
  const navigation = useNavigation();
  const services = useServices();
  const { journalLock, stores } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const store = stores.journalEntries;
  const [draft] = useState(() => {
    const storedEntry = store.getValue().data?.find(({ id }) => id === entryId);
    return createEntryDraft(services, store, storedEntry ?? buildBlankEntry(services));
  });

  const discardEmptiedEntry = useEffectEvent(() => {
    // A locked journal cannot offer Undo, so it keeps the stored text.
    if (journalLock.isLocked.getValue()) return;
    const deletedEntry = draft.deleteIfEmptied();
    if (!deletedEntry) return;
    showSnackbar({
      message: 'Empty entry removed.',
      action: {
        label: 'Undo',
        onPress: () => void store.update((entries) => upsertEntry(entries, deletedEntry)),
      },
    });
  });

  // A cancelled back swipe emits transition events, but not beforeRemove.
  useEffect(
    () => navigation.addListener('beforeRemove', () => discardEmptiedEntry()),
    [navigation],
  );
  useEffect(() => services.appState.onChange(draft.saveChanges), [services, draft]);
  useEffect(() => services.fatalErrors.onFatalError(draft.saveChanges), [services, draft]);
  // Going back, following a link and a render error all unmount the editor.
  useEffect(() => () => draft.saveChanges(), [draft]);

  return draft;
}
