import { useWindowDimensions } from 'react-native';

/** True at the accessibility sizes of Dynamic Type, where side-by-side layouts stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > 1.3;
}
