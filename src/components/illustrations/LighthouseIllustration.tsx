import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from './Illustration';

export function LighthouseIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 10 342 295" preserveAspectRatio="xMidYMax meet">
      <Path
        d="M171 86L-400-50V222ZM171 86L742-50V222Z"
        fill={illustration.yellow}
        opacity={0.55}
        stroke="none"
      />
      <Path d="M147 108H195L211 246H131Z" fill={illustration.white} />
      <Path d="M144 136H198L201 164H141ZM137 192H205L208 220H134Z" fill={illustration.blue} />
      <Rect x={152} y={68} width={38} height={34} fill={illustration.yellow} />
      <Path d="M144 68L171 38L198 68Z" fill={illustration.violet} />
      <Rect x={138} y={100} width={66} height={12} rx={2} fill={illustration.violet} />
      <Path d="M62 290Q90 234 171 236Q252 234 280 290Z" fill={illustration.violet} />
      <Path d={`M-420 274q29-20 59 0t${' 59 0'.repeat(19)}V320H-420Z`} fill={illustration.cyan} />
    </Illustration>
  );
}
