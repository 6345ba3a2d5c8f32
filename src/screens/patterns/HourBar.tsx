import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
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

/** A rectangle on the baseline, centred in the column of `hour`. */
function buildBarPath(hour: number, width: number, height: number): string {
  const left = hour * COLUMN_WIDTH + (COLUMN_WIDTH - width) / 2;
  return `M${left} ${CHART_HEIGHT} v${-height} h${width} v${height} Z`;
}

export function HourBar({ hour, fraction, isPeak }: HourBarProps): ReactNode {
  const { accents, colors } = useUnistyles().theme;
  const isEmpty = fraction === 0;
  const height = isEmpty ? BASELINE_HEIGHT : Math.max(MIN_BAR_HEIGHT, fraction * MAX_BAR_HEIGHT);
  const accent = isPeak ? accents.violet : accents.cyan;

  return (
    <>
      {isPeak && (
        <Path d={buildBarPath(hour, COLUMN_WIDTH, CHART_HEIGHT)} fill={accent.backgroundColor} />
      )}
      <Path
        d={buildBarPath(hour, BAR_WIDTH, height)}
        fill={isEmpty ? colors.outline : accent.borderColor}
      />
    </>
  );
}
