import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '@/contexts/RuntimeContext';

/** Returns a function that opens the app picker, by way of the permission screen if necessary. */
export function useOpenAppPicker(): () => void {
  const navigation = useNavigation();
  const { pause } = useRuntime();
  return () =>
    navigation.navigate(pause.hasAccess.getValue() === false ? 'ScreenTimeAccess' : 'AppPicker');
}
