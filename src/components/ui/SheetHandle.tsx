import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';

/** Replaces the library's handle, which VoiceOver would reach before the content. */
export function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create((theme) => ({
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginTop: 14,
    marginBottom: SPACING.xxs,
    borderRadius: 3,
    backgroundColor: theme.colors.outline,
  },
}));
