import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';

import { Heading } from './Heading';

export function Section({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Heading variant="label" color="mutedText" style={styles.label}>
        {label}
      </Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  label: { paddingVertical: 2 },
});
