import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from './Card';
import { RowContent, type RowContentProps } from './RowContent';

export function InfoRow(content: RowContentProps): ReactNode {
  return (
    <Card style={styles.card}>
      <RowContent {...content} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
