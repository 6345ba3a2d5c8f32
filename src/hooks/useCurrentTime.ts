import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/**
 * The time at which the screen last gained focus or the app last changed status. React Compiler
 * would cache a clock read during render. It runs no timer, so an idle screen stays idle.
 */
export function useCurrentTime(): Date {
  const { appState, clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  useFocusEffect(
    useCallback(() => {
      setNow(clock.getNow());
      return appState.onChange(() => setNow(clock.getNow()));
    }, [appState, clock]),
  );
  return now;
}
