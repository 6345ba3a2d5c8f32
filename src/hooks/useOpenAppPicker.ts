import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '@/contexts/RuntimeContext';

/** Returns a function that opens the app picker, or the permission screen if access is missing. */
export function useOpenAppPicker(): () => void {
  const navigation = useNavigation();
  const { pause } = useRuntime();
  return () =>
    navigation.navigate(pause.hasAccess.getValue() === false ? 'ScreenTimeAccess' : 'AppPicker');
}
