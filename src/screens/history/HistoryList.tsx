import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import { SCROLL_CONTENT_STYLE } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import { useClockTimeFormatter } from '@/hooks/useClockTimeFormatter';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { selectNewestRecords, startsNewDay } from '@/lib/history/historyRecords';
import type { PauseEvent, UrgeSession } from '@/lib/storage/schemas';
import { formatDay } from '@/lib/time/formatDay';

import { HistoryRow } from './HistoryRow';

const PAGE_SIZE = 100;
const CONTENT_STYLE = { ...SCROLL_CONTENT_STYLE, gap: SPACING.xs, paddingTop: 0 };

interface HistoryListProps {
  events: readonly PauseEvent[];
  sessions: readonly UrgeSession[];
  header: ReactElement;
}

export function HistoryList({ events, sessions, header }: HistoryListProps): ReactNode {
  const now = useCurrentTime();
  const formatTime = useClockTimeFormatter();
  const [recordLimit, setRecordLimit] = useState(PAGE_SIZE);
  const records = selectNewestRecords(events, sessions, recordLimit);

  return (
    <FlatList
      testID="history-list"
      data={records}
      contentContainerStyle={CONTENT_STYLE}
      ListHeaderComponent={header}
      windowSize={7}
      onEndReached={() => setRecordLimit(records.length + PAGE_SIZE)}
      renderItem={({ item, index }) => (
        <HistoryRow
          record={item}
          dayText={formatDay(new Date(item.at), now)}
          timeText={formatTime(new Date(item.at))}
          hasDayHeading={startsNewDay(item, records[index - 1])}
        />
      )}
    />
  );
}
