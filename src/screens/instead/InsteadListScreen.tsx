import { useState, type ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { StoreFallback } from '@/components/StoreFallback';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useStore } from '@/hooks/useStore';
import type { InsteadItem } from '@/lib/storage/schemas';

import { EditItemSheet } from './EditItemSheet';
import { ItemList } from './ItemList';

export function InsteadListScreen(): ReactNode {
  const items = useStore('insteadItems').data;
  const [editedItem, setEditedItem] = useState<InsteadItem | null>(null);

  return (
    <Screen header={<ScreenHeader title="Instead List" />} isScrollable={!items}>
      {items ? (
        <ItemList items={items} onEdit={setEditedItem} />
      ) : (
        <StoreFallback storeName="insteadItems" />
      )}
      {editedItem && (
        <Portal>
          <EditItemSheet item={editedItem} onClose={() => setEditedItem(null)} />
        </Portal>
      )}
    </Screen>
  );
}
