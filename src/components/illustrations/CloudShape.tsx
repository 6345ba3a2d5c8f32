import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

interface CloudShapeProps {
  x: number;
  y: number;
  scale?: number;
}

/** A cloud, 80 × 40 units at scale 1, whose base is centred on (`x`, `y`). */
export function CloudShape({ x, y, scale = 1 }: CloudShapeProps): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M-26 0A12 12 0 1 1-22-23A19 19 0 0 1 15-26A14 14 0 1 1 23 0Z"
      fill={illustration.white}
      strokeWidth={4 / scale}
    />
  );
}
