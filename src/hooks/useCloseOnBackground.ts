import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Closes the focused screen on backgrounding, so that a later link restarts its practice. */
export function useCloseOnBackground(): void {
  const navigation = useNavigation();
  const { appState } = useServices();
  useEffect(
    () =>
      appState.onChange((status) => {
        if (status === 'background' && navigation.isFocused()) navigation.goBack();
      }),
    [appState, navigation],
  );
}
