import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING, type AccentName } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowContentProps {
  title: string;
  overline?: string;
  subtitle?: string;
  icon?: IconName;
  accent?: AccentName;
  trailing?: ReactNode;
}

export function RowContent({
  title,
  overline,
  subtitle,
  icon,
  accent = 'blue',
  trailing,
}: RowContentProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} accent={accent} />}
      <View style={styles.text}>
        {overline !== undefined && (
          <AppText variant="label" color="mutedText">
            {overline}
          </AppText>
        )}
        <AppText variant="rowTitle">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="mutedText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
});
