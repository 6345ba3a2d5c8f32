import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING, type AccentName } from '@/constants/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Heading } from './Heading';

interface NoticeProps {
  title: string;
  message: string;
  accent?: AccentName;
  actions?: { label: string; onPress: () => void }[];
}

/** An inline message with optional actions. */
export function Notice({ title, message, accent = 'amber', actions }: NoticeProps): ReactNode {
  return (
    <Card accent={accent} style={styles.card}>
      <Heading variant="rowTitle">{title}</Heading>
      <AppText variant="secondary" color="mutedText">
        {message}
      </AppText>
      {actions && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button
              key={action.label}
              variant="text"
              accent={accent}
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xxs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
    marginHorizontal: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  action: { maxWidth: '100%' },
});
