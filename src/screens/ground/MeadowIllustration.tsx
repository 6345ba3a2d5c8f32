import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { Illustration } from '@/components/illustrations/Illustration';

export function MeadowIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 80" preserveAspectRatio="xMidYMax slice">
      <Circle cx={248} cy={48} r={30} fill={illustration.yellow} />
      <CloudShape x={172} y={34} scale={0.55} />
      <Path d="M-10 52Q84-6 214 70V90H-10Z" fill={illustration.violet} />
      <Path d="M70 90Q236 22 352 56V90Z" fill={illustration.cyan} />
    </Illustration>
  );
}
