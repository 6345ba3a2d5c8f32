import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';

import { Heading } from './Heading';

export function TabHeader({ title }: { title: string }): ReactNode {
  return (
    <Heading variant="title" style={styles.title}>
      {title}
    </Heading>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.screen },
});
