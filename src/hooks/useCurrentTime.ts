import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/**
 * The time of the mount, the screen's last focus or the app's last status change. React Compiler
 * would cache a clock read during render. It runs no timer, so an idle screen stays idle.
 */
export function useCurrentTime(): Date {
  const navigation = useNavigation();
  const { appState, clock } = useServices();
  const [now, setNow] = useState(clock.getNow);
  // useFocusEffect also runs on mount, which would render each row of a list twice.
  useEffect(
    () => navigation.addListener('focus', () => setNow(clock.getNow())),
    [navigation, clock],
  );
  useEffect(() => appState.onChange(() => setNow(clock.getNow())), [appState, clock]);
  return now;
}
