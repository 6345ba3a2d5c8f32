import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/PressableCard';
import { SPACING } from '@/constants/tokens';
import { useClockTimeFormatter } from '@/hooks/useClockTimeFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatEntryDate, formatEntryDay } from '@/lib/journal/entryDates';
import { getFirstLine } from '@/lib/journal/journalEntries';
import type { JournalEntry } from '@/lib/storage/schemas';

import { DateTile } from './DateTile';
import { SearchExcerpt } from './SearchExcerpt';

interface EntryRowProps {
  entry: JournalEntry;
  query: string;
  now: Date;
}

export function EntryRow({ entry, query, now }: EntryRowProps): ReactNode {
  const navigation = useNavigation();
  const formatTime = useClockTimeFormatter();
  const isLargeText = useIsLargeText();
  const createdAt = new Date(entry.createdAt);
  const firstLine = getFirstLine(entry.body);
  const timeText = formatTime(createdAt);
  const dateTimeText = `${formatEntryDate(createdAt, now)}, ${timeText}`;

  function openEntry(): void {
    Keyboard.dismiss();
    navigation.navigate('JournalEditor', { entryId: entry.id });
  }

  return (
    <PressableCard label={`${firstLine}, ${dateTimeText}`} onPress={openEntry} style={styles.row}>
      {!isLargeText && <DateTile date={createdAt} now={now} />}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={isLargeText ? 2 : 1}>
          {firstLine}
        </AppText>
        <SearchExcerpt body={entry.body} query={query} />
        <AppText variant="secondary" color="mutedText">
          {isLargeText ? dateTimeText : `${formatEntryDay(createdAt, now)}, ${timeText}`}
        </AppText>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
