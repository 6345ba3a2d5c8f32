import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { insertItem } from '@/lib/instead/insteadItems';
import { normalizeSingleLine } from '@/lib/text/normalizeSingleLine';

/** Returns a function that appends `text` to the Instead List. It ignores blank text. */
export function useAddInsteadItem(): (text: string) => void {
  const { stores } = useRuntime();
  const { clock, createId } = useServices();
  return (typedText) => {
    const text = normalizeSingleLine(typedText);
    if (text === '') return;
    const item = { id: createId(), text, createdAt: clock.getNow().toISOString() };
    void stores.insteadItems.update((items) => insertItem(items, item, items.length));
  };
}
