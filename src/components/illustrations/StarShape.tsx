import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** A four-pointed star centred on (`x`, `y`). */
export function StarShape({ x, y, radius }: { x: number; y: number; radius: number }): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${radius})`}
      d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1Z"
      fill={illustration.yellow}
      stroke="none"
    />
  );
}
