import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { StarShape } from '@/components/illustrations/StarShape';

export function ConstellationIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 200" preserveAspectRatio="xMidYMax meet">
      <Path d="M-400-200H742V210H-400Z" fill={illustration.indigo} stroke="none" />
      <G stroke={illustration.paleViolet} strokeWidth={3}>
        <Path d="M166 50L208 30L242 68" />
        <Path d="M242 68L300 44L310 104" strokeDasharray="1 9" />
      </G>
      <StarShape x={166} y={50} radius={13} />
      <StarShape x={208} y={30} radius={17} />
      <StarShape x={242} y={68} radius={15} />
      <StarShape x={300} y={44} radius={9} />
      <StarShape x={310} y={104} radius={8} />
      <StarShape x={40} y={40} radius={9} />
      <Path
        d="M-400 190Q-160 130-40 172Q90 136 220 170T742 160V210H-400Z"
        fill={illustration.violet}
      />
      <Path
        d="M88 122L64 180H74L92 140L110 180H120L96 122Z"
        fill={illustration.paleViolet}
        strokeWidth={3}
      />
      <G transform="translate(92 112) rotate(-28)" strokeWidth={3}>
        <Path d="M-54-7H-36V7H-54Z" fill={illustration.yellow} />
        <Path d="M-38-12H32V12H-38Z" fill={illustration.white} />
        <Path d="M28-17H54V17H28Z" fill={illustration.cyan} />
      </G>
    </Illustration>
  );
}
