import { useDeferredValue, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SCROLL_CONTENT_STYLE } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/tokens';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { searchEntries } from '@/lib/journal/entrySearch';
import { sortEntriesNewestFirst } from '@/lib/journal/journalEntries';
import type { JournalEntry } from '@/lib/storage/schemas';

import { EntryRow } from './EntryRow';
import { NoSearchResults } from './NoSearchResults';

const LIST_CONTENT_STYLE = { ...SCROLL_CONTENT_STYLE, gap: 0 };

export function EntryList({ entries }: { entries: JournalEntry[] }): ReactNode {
  const now = useCurrentTime();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matchingEntries = sortEntriesNewestFirst(searchEntries(entries, deferredQuery));

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search entries"
          placeholder="Search entries"
          icon="magnify"
          returnKeyType="search"
          clearButtonMode="always"
          autoCapitalize="none"
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      {/* A new list starts at the top and renders one screen of rows before its whole window. */}
      <FlatList
        key={deferredQuery}
        data={matchingEntries}
        renderItem={({ item }) => <EntryRow entry={item} query={deferredQuery} now={now} />}
        ListEmptyComponent={NoSearchResults}
        initialNumToRender={8}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
});
