import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';
import { useAddInsteadItem } from '@/hooks/useAddInsteadItem';
import { useInsteadItemForm } from '@/hooks/useInsteadItemForm';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button } from './ui/Button';
import { TextField } from './ui/TextField';

interface InsteadItemFieldProps {
  isInSheet?: boolean;
  onItemAdded?: (text: string) => void;
}

/** Adds an item to the Instead List. Text still in the field when it unmounts is added too. */
export function InsteadItemField({
  isInSheet = false,
  onItemAdded,
}: InsteadItemFieldProps): ReactNode {
  const addInsteadItem = useAddInsteadItem();
  const isLargeText = useIsLargeText();
  const { fieldProps, submitText } = useInsteadItemForm('', (text) => {
    addInsteadItem(text);
    onItemAdded?.(text);
  });

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          {...fieldProps}
          isInSheet={isInSheet}
          label="New Instead List item"
          placeholder={isLargeText ? 'Add something' : 'Add something small'}
          accent="amber"
          onSubmitEditing={fieldProps.value === '' ? undefined : submitText}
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
