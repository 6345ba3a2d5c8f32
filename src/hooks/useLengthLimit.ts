import { useState } from 'react';

import { validateLengthChange } from '@/lib/text/textLength';

interface LengthLimit {
  handleChangeText: (text: string) => void;
  /** Explains the last change if it was refused. */
  limitMessage: string | null;
}

/** Replaces TextInput's `maxLength`, which truncates a paste without a message. */
export function useLengthLimit(
  value: string,
  onChangeText: (text: string) => void,
  lengthLimit: number,
): LengthLimit {
  const [refusal, setRefusal] = useState<{ value: string; message: string } | null>(null);

  function handleChangeText(text: string): void {
    const message = validateLengthChange(value, text, lengthLimit);
    setRefusal(message === null ? null : { value, message });
    if (message === null) onChangeText(text);
  }

  return { handleChangeText, limitMessage: refusal?.value === value ? refusal.message : null };
}
