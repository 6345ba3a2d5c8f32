import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_900Black } from '@expo-google-fonts/archivo/900Black';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/tokens';

/** The iOS build embeds Archivo. A browser must load it under the same names. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.medium]: Archivo_500Medium,
    [FONT_FAMILIES.bold]: Archivo_700Bold,
    [FONT_FAMILIES.black]: Archivo_900Black,
    ...MaterialCommunityIcons.font,
  });
}
