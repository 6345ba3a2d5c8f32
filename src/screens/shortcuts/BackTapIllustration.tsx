import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { DoorShape } from '@/components/illustrations/DoorShape';
import { Illustration } from '@/components/illustrations/Illustration';

export function BackTapIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 160" preserveAspectRatio="xMidYMax meet">
      <G transform="rotate(-8 104 110)">
        <Rect
          x={48}
          y={58}
          width={10}
          height={22}
          rx={3}
          fill={illustration.yellow}
          strokeWidth={3}
        />
        <Rect x={56} y={22} width={100} height={180} rx={18} fill={illustration.violet} />
        <Rect
          x={66}
          y={32}
          width={26}
          height={42}
          rx={13}
          fill={illustration.paleViolet}
          strokeWidth={3}
        />
        <Path d="M79 45h0.1M79 61h0.1" strokeWidth={11} />
        <Circle cx={110} cy={112} r={30} stroke={illustration.paleViolet} />
        <Circle cx={110} cy={112} r={20} stroke={illustration.white} />
        <Circle cx={110} cy={112} r={10} fill={illustration.yellow} strokeWidth={3} />
      </G>
      <Path
        d="M174 82H212M200 70L212 82L200 94"
        stroke={accents.blue.borderColor}
        strokeWidth={6}
      />
      <G transform="translate(234 30) scale(0.62)" strokeWidth={6}>
        <DoorShape />
      </G>
    </Illustration>
  );
}
