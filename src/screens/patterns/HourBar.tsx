import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

export const CHART_HEIGHT = 128;
export const COLUMN_WIDTH = 13;

const BAR_WIDTH = 10;
const MAX_BAR_HEIGHT = 116;
const MIN_BAR_HEIGHT = 6;
const BASELINE_HEIGHT = 3;

interface HourBarProps {
  hour: number;
  /** This hour's event count divided by the highest count. */
  fraction: number;
  isPeak: boolean;
}

export function HourBar({ hour, fraction, isPeak }: HourBarProps): ReactNode {
  const { accents, colors } = useUnistyles().theme;
  const isEmpty = fraction === 0;
  const height = isEmpty ? BASELINE_HEIGHT : Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  const accent = isPeak ? accents.violet : accents.cyan;

  return (
    <G transform={`translate(${hour * COLUMN_WIDTH} 0)`}>
      {isPeak && <Rect width={COLUMN_WIDTH} height={CHART_HEIGHT} fill={accent.backgroundColor} />}
      <Rect
        transform={`translate(${(COLUMN_WIDTH - BAR_WIDTH) / 2} ${CHART_HEIGHT - height})`}
        width={BAR_WIDTH}
        height={height}
        fill={isEmpty ? colors.outline : accent.borderColor}
      />
    </G>
  );
}
