import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { deleteHistoryRecord } from '@/lib/history/historyDeletion';
import type { HistoryRecord } from '@/lib/history/historyRecords';

import { describeRecord } from './describeRecord';

interface HistoryRowProps {
  record: HistoryRecord;
  dayText: string;
  timeText: string;
  hasDayHeading: boolean;
}

export function HistoryRow({
  record,
  dayText,
  timeText,
  hasDayHeading,
}: HistoryRowProps): ReactNode {
  const { stores } = useRuntime();
  const { showSnackbar } = useSnackbar();
  const content = describeRecord(record);

  function deleteRecord(): void {
    const undoDeletion = deleteHistoryRecord(stores, record);
    showSnackbar({
      message: 'Deleted from your history.',
      action: { label: 'Undo', onPress: undoDeletion },
    });
  }

  return (
    <>
      {hasDayHeading && (
        <Heading variant="label" color="mutedText" style={styles.dayHeading}>
          {dayText}
        </Heading>
      )}
      <InfoRow
        {...content}
        overline={timeText}
        trailing={
          <IconButton
            icon="trash-can-outline"
            color="mutedText"
            label={`Delete ${content.title}, ${dayText} at ${timeText}`}
            onPress={deleteRecord}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  dayHeading: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
