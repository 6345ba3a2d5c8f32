import type { ReactNode } from 'react';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { BORDER_WIDTHS, MIN_TARGET_SIZE, OPACITIES, SPACING } from '@/constants/tokens';
import type { InsteadItem } from '@/lib/storage/schemas';

import { ItemMenu } from './ItemMenu';
import { useItemActions } from './useItemActions';

interface ItemRowProps {
  item: InsteadItem;
  itemCount: number;
  isDragging: boolean;
  onDragStart: () => void;
  onEdit: (item: InsteadItem) => void;
}

export function ItemRow({
  item,
  itemCount,
  isDragging,
  onDragStart,
  onEdit,
}: ItemRowProps): ReactNode {
  const actions = useItemActions(item, itemCount, () => onEdit(item));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    actions.find(({ label }) => label === nativeEvent.actionName)?.onPress();
  }

  return (
    <View style={styles.cell(isDragging)}>
      <Card accent={isDragging ? 'amber' : undefined} style={styles.row}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="drag-handle"
          onPressIn={onDragStart}
          style={styles.dragHandle}
        >
          <Icon name="drag-vertical" color={isDragging ? 'amber' : 'mutedText'} size={30} />
        </Pressable>
        <Pressable
          role="button"
          aria-label={item.text}
          accessibilityHint="Edits this item"
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => onEdit(item)}
          onLongPress={onDragStart}
          style={({ pressed }) => styles.text(pressed && !isDragging)}
        >
          <AppText variant="rowTitle">{item.text}</AppText>
        </Pressable>
        <ItemMenu label={`Options for ${item.text}`} actions={actions} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // The list moves rows by their measured height, which must include the spacing.
  cell: (isDragging: boolean) => ({
    paddingBottom: SPACING.sm,
    transform: [{ rotate: isDragging ? '-1.5deg' : '0deg' }],
  }),
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    borderWidth: BORDER_WIDTHS.row,
  },
  dragHandle: {
    width: MIN_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: (isPressed: boolean) => ({
    flex: 1,
    paddingVertical: SPACING.md,
    opacity: isPressed ? OPACITIES.pressed : 1,
  }),
});
