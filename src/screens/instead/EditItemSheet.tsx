import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useInsteadItemForm } from '@/hooks/useInsteadItemForm';
import { setItemText } from '@/lib/instead/insteadItems';
import type { InsteadItem } from '@/lib/storage/schemas';

interface EditItemSheetProps {
  item: InsteadItem;
  onClose: () => void;
}

/** Only Cancel discards the typed text. Every other way of closing saves it. */
export function EditItemSheet({ item, onClose }: EditItemSheetProps): ReactNode {
  const { stores } = useRuntime();
  const { fieldProps, submitText, discardText } = useInsteadItemForm(item.text, (text) => {
    void stores.insteadItems.update((items) => setItemText(items, item.id, text));
    onClose();
  });

  function cancelEditing(): void {
    discardText();
    onClose();
  }

  return (
    <Sheet accent="amber" onDismiss={onClose}>
      <Heading autoFocus>Edit item</Heading>
      <TextField
        {...fieldProps}
        isInSheet
        autoFocus
        label="Item text"
        accent="amber"
        onSubmitEditing={submitText}
      />
      <Button label="Save" onPress={submitText} />
      <Button variant="text" label="Cancel" onPress={cancelEditing} />
    </Sheet>
  );
}
