import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { HillsIllustration } from '@/components/illustrations/HillsIllustration';
import { StoreErrorNotice } from '@/components/StoreErrorNotice';
import { StoreFallback } from '@/components/StoreFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import { useStore } from '@/hooks/useStore';

import { DeleteHistoryDialog } from './DeleteHistoryDialog';
import { HistoryList } from './HistoryList';

export function PauseHistoryScreen(): ReactNode {
  const events = useStore('pauseEvents');
  const sessions = useStore('urgeSessions');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const hasRecords = Boolean(events.data?.length) || Boolean(sessions.data?.length);
  const deleteAllButton = {
    icon: 'delete-sweep-outline',
    color: 'danger',
    label: 'Delete all history',
    onPress: () => setIsConfirmingDeletion(true),
  } as const;

  function renderContent(): ReactNode {
    if (events.status === 'loading') return <StoreFallback storeName="pauseEvents" />;
    if (sessions.status === 'loading') return <StoreFallback storeName="urgeSessions" />;
    if (events.data?.length === 0 && sessions.data?.length === 0) {
      return (
        <ScrollContent>
          <EmptyState
            autoFocus
            accent="blue"
            illustration={<HillsIllustration />}
            title="Nothing here for now"
            message="Pauses and Urge Waves appear here as they happen. You can delete any of them."
          />
        </ScrollContent>
      );
    }
    return (
      <HistoryList
        events={events.data ?? []}
        sessions={sessions.data ?? []}
        header={
          <View style={styles.errors}>
            <StoreErrorNotice storeName="pauseEvents" />
            <StoreErrorNotice storeName="urgeSessions" />
          </View>
        }
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Pause history" trailing={hasRecords ? deleteAllButton : undefined} />
      }
    >
      {renderContent()}
      {isConfirmingDeletion && (
        <DeleteHistoryDialog onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  errors: { gap: SPACING.md },
});
