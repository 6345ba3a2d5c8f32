import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';

/** The day and month of `date`, with its year if that differs from the year of `now`. */
export function DateTile({ date, now }: { date: Date; now: Date }): ReactNode {
  return (
    <View style={styles.tile}>
      <AppText variant="cardTitle" color="amber" style={styles.day}>
        {date.getDate()}
      </AppText>
      <AppText variant="label" color="amber">
        {format(date, 'MMM')}
      </AppText>
      {!isSameYear(date, now) && (
        <AppText variant="emphasis" color="amber" style={styles.year}>
          {date.getFullYear()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    minWidth: 52,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderWidth: BORDER_WIDTHS.chip,
    borderRadius: RADII.control,
    borderColor: theme.accents.amber.borderColor,
    backgroundColor: theme.accents.amber.backgroundColor,
  },
  day: { fontSize: 20 },
  year: { fontSize: 11, lineHeight: 12 },
}));
