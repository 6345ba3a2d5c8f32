import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';

/** Two buttons of equal width, side by side. */
export function ButtonPair({ children }: { children: [ReactNode, ReactNode] }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.column}>{children[0]}</View>
      <View style={styles.column}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { flex: 1 },
});
