import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from './Illustration';

export function HillsIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 10 342 160" preserveAspectRatio="xMidYMax meet">
      <Circle cx={222} cy={78} r={48} fill={illustration.yellow} />
      <Path d="M-260 70Q-150 40-40 140V179H-260Z" fill={illustration.paleViolet} />
      <Path d="M-110 179Q-50 160-6 110Q80 10 220 130V179Z" fill={illustration.violet} />
      <Path d="M40 179Q220 50 350 116T620 110V179Z" fill={illustration.cyan} />
    </Illustration>
  );
}
