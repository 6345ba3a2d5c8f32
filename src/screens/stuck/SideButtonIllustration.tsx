import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { StarShape } from '@/components/illustrations/StarShape';

export function SideButtonIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 300 250">
      <G opacity={0.6}>
        <StarShape x={34} y={70} radius={11} />
        <StarShape x={50} y={186} radius={7} />
        <StarShape x={254} y={204} radius={9} />
      </G>
      <Rect x={204} y={70} width={14} height={48} rx={5} fill={illustration.yellow} stroke="none" />
      <Rect
        x={92}
        y={14}
        width={116}
        height={222}
        rx={22}
        fill={illustration.indigo}
        stroke={illustration.violet}
      />
      <Path d="M138 32H162" strokeWidth={9} />
      <Path
        d="M118 122q11 12 22 0M160 122q11 12 22 0M140 150q10 8 20 0"
        stroke={illustration.paleViolet}
      />
      <Path d="M272 94H234M248 80L234 94L248 108" stroke={illustration.yellow} strokeWidth={6} />
    </Illustration>
  );
}
