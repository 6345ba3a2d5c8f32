import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from './Illustration';

export function CloudIllustration(): ReactNode {
  const { illustration, accents } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 160 108">
      <Circle cx={112} cy={34} r={24} fill={illustration.yellow} strokeWidth={3} />
      <Path
        d="M56 80A18 18 0 1 1 59 44A23 23 0 0 1 104 43A19 19 0 1 1 113 80Z"
        fill={illustration.white}
        strokeWidth={3}
      />
      <Path d="M14 58H26M18 92H78M92 92H112" stroke={accents.violet.borderColor} strokeWidth={5} />
    </Illustration>
  );
}
