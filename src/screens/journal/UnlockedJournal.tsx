import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { StoreFallback } from '@/components/StoreFallback';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useStore } from '@/hooks/useStore';

import { EntryList } from './EntryList';
import { NotebookIllustration } from './NotebookIllustration';

export function UnlockedJournal({ header }: { header: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const entries = useStore('journalEntries').data;
  const [listKey, setListKey] = useState(0);

  function openNewEntry(): void {
    // Resets the search and the scroll offset, either of which would hide the new entry.
    setListKey(listKey + 1);
    navigation.navigate('JournalEditor', { entryId: null });
  }

  if (!entries) {
    return (
      <Screen header={header}>
        <StoreFallback storeName="journalEntries" />
      </Screen>
    );
  }

  const hasEntries = entries.length > 0;
  return (
    <Screen
      header={header}
      isScrollable={!hasEntries}
      footer={<Button icon="plus" label="New entry" onPress={openNewEntry} />}
    >
      {hasEntries ? (
        <EntryList key={listKey} entries={entries} />
      ) : (
        <EmptyState
          accent="amber"
          illustration={<NotebookIllustration />}
          title="Nothing written yet"
          message="One line is enough. It stays on this phone and isn't backed up."
        />
      )}
    </Screen>
  );
}
