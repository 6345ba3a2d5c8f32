import { useState } from 'react';

import { validateLengthChange } from '@/lib/text/textLength';

interface LengthLimit {
  handleChangeText: (text: string) => void;
  /** Explains the last change if it was rejected. */
  limitMessage: string | null;
}

/** Replaces TextInput's `maxLength`, which truncates a paste without a message. */
export function useLengthLimit(
  value: string,
  onChangeText: (text: string) => void,
  lengthLimit: number,
): LengthLimit {
  const [rejectedChange, setRejectedChange] = useState<{ value: string; message: string } | null>(
    null,
  );

  function handleChangeText(text: string): void {
    const message = validateLengthChange(value, text, lengthLimit);
    setRejectedChange(message === null ? null : { value, message });
    if (message === null) onChangeText(text);
  }

  return {
    handleChangeText,
    limitMessage: rejectedChange?.value === value ? rejectedChange.message : null,
  };
}
