import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

/** The door in a 100 × 150 frame at the origin. Its light extends below and to the right. */
export function DoorShape({ isLit = true }: { isLit?: boolean }): ReactNode {
  const { illustration, colors } = useUnistyles().theme;
  const lightColor = isLit ? illustration.yellow : colors.surface;
  return (
    <G>
      <Path d="M60 150H100L280 310H108Z" fill={lightColor} opacity={0.55} stroke="none" />
      <Rect width={100} height={150} fill={lightColor} />
      <Path d="M0 0L64 16V168L0 150Z" fill={illustration.blue} />
      <Path
        d="M23 62V100M41 66V104"
        stroke={illustration.white}
        strokeWidth={9}
        strokeLinecap="butt"
      />
    </G>
  );
}
