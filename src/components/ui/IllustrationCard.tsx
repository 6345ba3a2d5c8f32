import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { AccentName } from '@/constants/tokens';

import { Card } from './Card';
import { CardClip } from './CardClip';

interface IllustrationCardProps {
  accent: AccentName;
  minHeight: number;
  /** The card grows into free space up to this height. */
  maxHeight?: number;
  children: ReactNode;
}

export function IllustrationCard({
  accent,
  minHeight,
  maxHeight = minHeight,
  children,
}: IllustrationCardProps): ReactNode {
  return (
    <Card accent={accent} style={styles.card(minHeight, maxHeight)}>
      <CardClip>{children}</CardClip>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: (minHeight: number, maxHeight: number) => ({
    flexGrow: 1,
    minHeight,
    maxHeight,
    padding: 0,
  }),
});
