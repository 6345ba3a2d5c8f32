import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

const OUTLINE_WIDTH = 4;

interface OutlinedLineProps {
  /** SVG path data. */
  d: string;
  color: string;
  /** Excludes the outline. */
  width?: number;
}

/** A coloured line with an outline, such as a stem or a handle. */
export function OutlinedLine({ d, color, width = 4 }: OutlinedLineProps): ReactNode {
  return (
    <G>
      <Path d={d} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </G>
  );
}
