import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { IconButtonProps } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import type { EntryDraft } from '@/lib/journal/createEntryDraft';
import { formatEntryDate } from '@/lib/journal/entryDates';

import { EntryBodyInput } from './EntryBodyInput';
import { EntryPrompt } from './EntryPrompt';

// Return types a line break in a multiline input, so the keyboard needs its own button.
const HIDE_KEYBOARD_BUTTON: IconButtonProps = {
  icon: 'keyboard-close',
  label: 'Hide keyboard',
  onPress: () => Keyboard.dismiss(),
};

export function EntryEditor({ draft }: { draft: EntryDraft }): ReactNode {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const deleteButton: IconButtonProps = {
    icon: 'trash-can-outline',
    label: 'Delete entry',
    onPress: () => setIsConfirmingDeletion(true),
  };

  function deleteEntry(): void {
    setIsConfirmingDeletion(false);
    draft.deleteEntry();
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={formatEntryDate(new Date(draft.createdAt), now)}
          trailing={isKeyboardVisible ? HIDE_KEYBOARD_BUTTON : deleteButton}
        />
      }
    >
      <EntryPrompt draft={draft} isKeyboardVisible={isKeyboardVisible} />
      <EntryBodyInput draft={draft} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title="Delete this entry?"
          message="It will be removed from this phone. This can't be undone."
          confirmLabel="Delete"
          cancelLabel="Keep entry"
          onConfirm={deleteEntry}
          onCancel={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
