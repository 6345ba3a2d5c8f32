import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_INSTEAD_ITEM_LENGTH } from '@/constants/limits';
import { normalizeSingleLine } from '@/lib/text/normalizeSingleLine';

interface InsteadItemForm {
  /** Props for a `TextField`. */
  fieldProps: {
    value: string;
    onChangeText: (text: string) => void;
    lengthLimit: number;
    errorMessage: string | null;
  };
  submitText: () => void;
  discardText: () => void;
}

/**
 * The input rules of an Instead item. `onSave` receives one trimmed, non-empty line: on submit,
 * and on unmount if the text has changed since.
 */
export function useInsteadItemForm(
  initialText: string,
  onSave: (text: string) => void,
): InsteadItemForm {
  const [value, setValue] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Saving can unmount the form before its next state has rendered.
  const unsavedTextRef = useRef('');

  const saveUnsavedText = useEffectEvent(() => {
    const text = normalizeSingleLine(unsavedTextRef.current);
    if (text !== '') onSave(text);
  });
  useEffect(() => () => saveUnsavedText(), []);

  function changeText(text: string): void {
    unsavedTextRef.current = text;
    setValue(text);
    setErrorMessage(null);
  }

  function discardText(): void {
    unsavedTextRef.current = '';
    setValue(initialText);
  }

  function submitText(): void {
    const text = normalizeSingleLine(value);
    if (text === '') {
      setErrorMessage('Type a few words first.');
      return;
    }
    discardText();
    onSave(text);
  }

  return {
    fieldProps: {
      value,
      onChangeText: changeText,
      lengthLimit: MAX_INSTEAD_ITEM_LENGTH,
      errorMessage,
    },
    submitText,
    discardText,
  };
}
