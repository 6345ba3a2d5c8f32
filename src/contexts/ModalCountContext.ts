import { createContext, useLayoutEffect, type Dispatch, type SetStateAction } from 'react';
import { Keyboard } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

export const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Dismisses the keyboard, and hides the navigator from VoiceOver while the caller is mounted.
 * `accessibilityViewIsModal` hides siblings only, and a portal's content has none.
 */
export function useModalLayer(): void {
  const setModalCount = useRequiredContext(ModalCountContext, 'ModalCountContext');
  useLayoutEffect(() => {
    Keyboard.dismiss();
    setModalCount((count) => count + 1);
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);
}
