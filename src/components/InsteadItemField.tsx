import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_INSTEAD_ITEM_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/tokens';
import { useAddInsteadItem } from '@/hooks/useAddInsteadItem';

import { Button } from './ui/Button';
import { TextField } from './ui/TextField';

/** Adds an item to the Instead List. Text still in the field when it unmounts is added too. */
export function InsteadItemField({ isInSheet = false }: { isInSheet?: boolean }): ReactNode {
  const addInsteadItem = useAddInsteadItem();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Adding an item can unmount the field before its cleared state has rendered.
  const unsavedTextRef = useRef('');

  const addUnsavedText = useEffectEvent(() => addInsteadItem(unsavedTextRef.current));
  useEffect(() => () => addUnsavedText(), []);

  function changeText(nextText: string): void {
    unsavedTextRef.current = nextText;
    setText(nextText);
    setErrorMessage(null);
  }

  function submitText(): void {
    if (text.trim() === '') {
      setErrorMessage('Type a few words first.');
      return;
    }
    changeText('');
    addInsteadItem(text);
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          isInSheet={isInSheet}
          label="New Instead List item"
          placeholder="Add something small"
          accent="amber"
          lengthLimit={MAX_INSTEAD_ITEM_LENGTH}
          errorMessage={errorMessage}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={text === '' ? undefined : submitText}
        />
      </View>
      <Button
        isLabelHidden
        size="small"
        icon="plus"
        label="Add item"
        onPress={submitText}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  button: { width: 52, height: 50 },
});
