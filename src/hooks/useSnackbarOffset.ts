import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useSnackbar } from '@/contexts/SnackbarContext';

/** Keeps the snackbar `offset` points above the bottom edge while the screen is focused. */
export function useSnackbarOffset(offset: number): void {
  const { bottomOffset } = useSnackbar();
  useFocusEffect(useCallback(() => bottomOffset.setValue(offset), [bottomOffset, offset]));
}
