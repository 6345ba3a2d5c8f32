import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from './Illustration';
import { StarShape } from './StarShape';

export function NightIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 30 342 280" preserveAspectRatio="xMidYMax meet">
      <Rect x={-400} y={-300} width={1142} height={620} fill={illustration.indigo} stroke="none" />
      <Path
        transform="translate(171 130)"
        d="M14-68A70 70 0 1 0 68 20A58 58 0 0 1 14-68Z"
        fill={illustration.yellow}
      />
      <StarShape x={-50} y={110} radius={15} />
      <StarShape x={56} y={68} radius={13} />
      <StarShape x={44} y={170} radius={8} />
      <StarShape x={280} y={66} radius={17} />
      <StarShape x={300} y={161} radius={9} />
      <StarShape x={390} y={115} radius={12} />
      <Path
        d="M-400 240Q-250 220-150 275T-6 270Q90 220 200 274T350 260T750 270V319H-400Z"
        fill={illustration.violet}
      />
    </Illustration>
  );
}
