import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** A potted plant, 90 units tall, standing on (`x`, `y`). */
export function PlantShape({ x, y }: { x: number; y: number }): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M0-34C-26-38-30-60-28-72C-8-68 0-54 0-34Z" fill={illustration.cyan} />
      <Path d="M0-34C2-66 12-82 28-90C34-66 24-42 0-34Z" fill={illustration.violet} />
      <Path d="M-20-34H20L14 0H-14Z" fill={illustration.white} />
    </G>
  );
}
