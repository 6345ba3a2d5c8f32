import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import { InsteadItemField } from '@/components/InsteadItemField';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { SCROLL_CONTENT_STYLE } from '@/components/ui/ScrollContent';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { InsteadItem } from '@/lib/storage/schemas';

import { ItemRow } from './ItemRow';
import { ItemSuggestions } from './ItemSuggestions';
import { TeaIllustration } from './TeaIllustration';
import { useDragProps } from './useDragProps';

const LIST_CONTENT_STYLE = { ...SCROLL_CONTENT_STYLE, gap: 0 };

interface ItemListProps {
  items: InsteadItem[];
  onEdit: (item: InsteadItem) => void;
}

export function ItemList({ items, onEdit }: ItemListProps): ReactNode {
  const { accessibility } = useServices();
  const isLargeText = useIsLargeText();
  const dragProps = useDragProps();
  const listRef = useRef<FlatList<InsteadItem>>(null);
  // An added row can be scrolled into view only after it has been laid out.
  const isScrollPendingRef = useRef(false);

  function handleItemAdded(text: string): void {
    isScrollPendingRef.current = true;
    accessibility.announceMessage(`Added ${text}`);
  }

  function handleContentSizeChange(_width: number, height: number): void {
    if (isScrollPendingRef.current) listRef.current?.scrollToOffset({ offset: height });
    isScrollPendingRef.current = false;
  }

  // At large text sizes this scrolls with the list, to leave room for the rows.
  const introduction = (
    <AppText color="mutedText" style={styles.introduction}>
      Small things you'd rather do. One shows up when you put the phone down.
    </AppText>
  );

  return (
    <>
      <View style={styles.form}>
        {!isLargeText && introduction}
        <InsteadItemField onItemAdded={handleItemAdded} />
      </View>
      <DraggableFlatList
        {...dragProps}
        ref={listRef}
        testID="instead-list"
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, drag, isActive }) => (
          <ItemRow
            item={item}
            itemCount={items.length}
            isDragging={isActive}
            onDragStart={drag}
            onEdit={onEdit}
          />
        )}
        ListHeaderComponent={isLargeText ? introduction : null}
        ListEmptyComponent={
          <EmptyState
            accent="amber"
            illustration={<TeaIllustration />}
            title="Add one small thing"
          />
        }
        ListFooterComponent={<ItemSuggestions items={items} onItemAdded={handleItemAdded} />}
        onContentSizeChange={handleContentSizeChange}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        containerStyle={{ flex: 1 }}
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { marginBottom: SPACING.md },
  form: {
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.screen,
  },
});
