import type { InsteadItem } from '@/lib/storage/schemas';

type UnpositionedItem = Omit<InsteadItem, 'position'>;

function assignPositions(items: readonly UnpositionedItem[]): InsteadItem[] {
  return items.map((item, position) => ({ ...item, position }));
}

/** An `index` past the end appends. */
export function insertItem(
  items: InsteadItem[],
  item: UnpositionedItem,
  index: number,
): InsteadItem[] {
  return assignPositions([...items.slice(0, index), item, ...items.slice(index)]);
}

export function removeItem(items: InsteadItem[], itemId: string): InsteadItem[] {
  return assignPositions(items.filter(({ id }) => id !== itemId));
}

/** Puts a deleted `item` back at its `position`. Repeating the call adds no duplicate. */
export function restoreItem(items: InsteadItem[], item: InsteadItem): InsteadItem[] {
  return insertItem(removeItem(items, item.id), item, item.position);
}

/** Returns `items` itself if the indexes are equal or either is out of range. */
export function moveItem(items: InsteadItem[], fromIndex: number, toIndex: number): InsteadItem[] {
  const item = items[fromIndex];
  if (!item || !items[toIndex] || fromIndex === toIndex) return items;
  return insertItem(removeItem(items, item.id), item, toIndex);
}

export function setItemText(items: InsteadItem[], itemId: string, text: string): InsteadItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, text } : item));
}
