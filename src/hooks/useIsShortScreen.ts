import { useSafeAreaFrame } from 'react-native-safe-area-context';

/** True on iPhones with a Home button, such as the 667 pt iPhone SE. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < 750;
}
