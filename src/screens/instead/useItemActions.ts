import type { IconName } from '@/components/ui/Icon';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { moveItem, removeItem, restoreItem } from '@/lib/instead/insteadItems';
import type { InsteadItem } from '@/lib/storage/schemas';

export interface ItemAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

/** The actions that apply to `item`, for its menu and for VoiceOver's Actions rotor. */
export function useItemActions(
  item: InsteadItem,
  itemCount: number,
  onEdit: () => void,
): ItemAction[] {
  const store = useRuntime().stores.insteadItems;
  const { accessibility } = useServices();
  const { showSnackbar } = useSnackbar();

  function moveByOffset(offset: number): void {
    const toIndex = item.position + offset;
    void store.update((items) => moveItem(items, item.position, toIndex));
    accessibility.announceMessage(`${item.text}, now ${toIndex + 1} of ${itemCount}`);
  }

  function deleteItem(): void {
    void store.update((items) => removeItem(items, item.id));
    showSnackbar({
      message: 'Item deleted.',
      action: {
        label: 'Undo',
        onPress: () => void store.update((items) => restoreItem(items, item)),
      },
    });
  }

  const actions: ItemAction[] = [{ label: 'Edit', icon: 'pencil', onPress: onEdit }];
  if (item.position > 0)
    actions.push({ label: 'Move up', icon: 'arrow-up', onPress: () => moveByOffset(-1) });
  if (item.position < itemCount - 1)
    actions.push({ label: 'Move down', icon: 'arrow-down', onPress: () => moveByOffset(1) });
  actions.push({
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onPress: deleteItem,
  });
  return actions;
}
