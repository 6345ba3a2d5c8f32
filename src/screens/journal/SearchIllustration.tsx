import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';

export function SearchIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 100 96">
      <G transform="rotate(-6 36 44)">
        <Rect x={8} y={8} width={56} height={72} rx={4} fill={illustration.white} />
        <Path d="M20 24H52M20 38H40M20 52H30" stroke={illustration.blue} />
      </G>
      <OutlinedLine d="M74 70L88 85" color={illustration.yellow} width={6} />
      <Circle cx={61} cy={55} r={20} fill={illustration.cyan} />
      <Path d="M50 54A11 11 0 0 1 60 44" stroke={illustration.white} />
    </Illustration>
  );
}
