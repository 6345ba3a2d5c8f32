import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { HOURS_PER_DAY, isPeakHour, type PeakWindow } from '@/lib/patterns/peakWindow';
import { formatCount } from '@/lib/text/formatCount';

import { CHART_HEIGHT, COLUMN_WIDTH, HourBar } from './HourBar';

// Up to `maxFontScale`, "12:00 AM" fits between two labels on a 375 pt screen.
const DEFAULT_AXIS = { hours: [0, 6, 12, 18], maxFontScale: 1.15 };
const LARGE_TEXT_AXIS = { hours: [0, 12], maxFontScale: 2 };

interface HourChartProps {
  hourCounts: readonly number[];
  peakWindow: PeakWindow;
  formatHour: (hour: number) => string;
}

export function HourChart({ hourCounts, peakWindow, formatHour }: HourChartProps): ReactNode {
  const axis = useIsLargeText() ? LARGE_TEXT_AXIS : DEFAULT_AXIS;
  const maxCount = Math.max(1, ...hourCounts);
  const barDescriptions = hourCounts.flatMap((count, hour) =>
    count === 0 ? [] : [`${formatHour(hour)}, ${formatCount(count, 'pause')}.`],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={`Pauses by hour. ${barDescriptions.join(' ')}`}
      style={styles.chart}
    >
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${HOURS_PER_DAY * COLUMN_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {hourCounts.map((count, hour) => (
          <HourBar
            key={hour}
            hour={hour}
            fraction={count / maxCount}
            isPeak={isPeakHour(peakWindow, hour)}
          />
        ))}
      </Svg>
      <View style={styles.axis}>
        {axis.hours.map((hour) => (
          <AppText
            key={hour}
            variant="secondary"
            color="mutedText"
            maxFontSizeMultiplier={axis.maxFontScale}
            style={styles.axisLabel}
          >
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xxs },
  axis: { flexDirection: 'row' },
  axisLabel: { flex: 1 },
});
