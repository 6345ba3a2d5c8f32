import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING, type AccentName } from '@/constants/tokens';

import { Card } from './Card';
import type { IconName } from './Icon';
import { RowContent } from './RowContent';

interface FeatureListProps {
  accent: AccentName;
  header?: ReactNode;
  items: readonly { icon: IconName; title: string; subtitle: string }[];
}

/** A tinted card of explanatory rows. */
export function FeatureList({ accent, header, items }: FeatureListProps): ReactNode {
  return (
    <Card accent={accent} style={styles.card}>
      {header}
      {items.map((item) => (
        <View key={item.title} accessible style={styles.item}>
          <RowContent accent={accent} {...item} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.xxs, paddingVertical: SPACING.xs },
  item: { marginVertical: -SPACING.xxs },
});
