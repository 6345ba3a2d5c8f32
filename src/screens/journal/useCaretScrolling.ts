import { useEffect, useRef, type ComponentPropsWithRef } from 'react';
import { Keyboard, type TextInput } from 'react-native';

/**
 * Returns props that scroll a multiline input to its caret once the keyboard has shortened it.
 * React Native scrolls when the selection is set, but not when the input is resized.
 */
export function useCaretScrolling(
  initialTextLength: number,
): ComponentPropsWithRef<typeof TextInput> {
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef({ start: initialTextLength, end: initialTextLength });
  // Once for each focus: the event repeats when an input method resizes the keyboard mid-word.
  const isScrollPendingRef = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const { start, end } = selectionRef.current;
      if (isScrollPendingRef.current) inputRef.current?.setSelection(start, end);
      isScrollPendingRef.current = false;
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: inputRef,
    onFocus: () => {
      isScrollPendingRef.current = true;
    },
    onSelectionChange: ({ nativeEvent }) => {
      selectionRef.current = nativeEvent.selection;
    },
  };
}
