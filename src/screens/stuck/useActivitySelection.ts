import { useState } from 'react';

import { useAddInsteadItem } from '@/hooks/useAddInsteadItem';
import { useStore } from '@/hooks/useStore';
import type { InsteadItem } from '@/lib/storage/schemas';
import { normalizeSingleLine } from '@/lib/text/normalizeSingleLine';

export interface ActivitySelection {
  items: InsteadItem[];
  selectedIndex: number | null;
  customText: string;
  /** The selected item's text, otherwise the normalized `customText`, which may be empty. */
  activity: string;
  /** False if `customText` is blank or already listed, or if the Instead List is unreadable. */
  canAddCustomText: boolean;
  selectItem: (index: number) => void;
  changeCustomText: (text: string) => void;
  /** Moves `customText` to the end of the Instead List and selects it. */
  addCustomText: () => void;
}

export function useActivitySelection(): ActivitySelection {
  const { status, data: items = [] } = useStore('insteadItems');
  const addInsteadItem = useAddInsteadItem();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [customText, setCustomText] = useState('');
  const customActivity = normalizeSingleLine(customText);
  const selectedItem = selectedIndex === null ? undefined : items[selectedIndex];
  const isListed = items.some(({ text }) => text.toLowerCase() === customActivity.toLowerCase());

  return {
    items,
    selectedIndex,
    customText,
    activity: selectedItem?.text ?? customActivity,
    canAddCustomText: status === 'ready' && customActivity !== '' && !isListed,
    selectItem: setSelectedIndex,
    changeCustomText: (text) => {
      setCustomText(text);
      setSelectedIndex(null);
    },
    addCustomText: () => {
      addInsteadItem(customText);
      setCustomText('');
      setSelectedIndex(items.length);
    },
  };
}
