import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function MagnifierIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <OutlinedLine d="M226 188L246 210" color={illustration.white} width={10} />
      <OutlinedLine d="M246 210L292 262" color={illustration.violet} width={20} />
      <Circle cx={174} cy={128} r={82} fill={illustration.yellow} />
      <Circle cx={174} cy={128} r={67} fill={illustration.white} />
      <Path d="M122 116A54 54 0 0 1 158 77" stroke={illustration.cyan} strokeWidth={6} />
      <Circle cx={176} cy={132} r={35} fill={illustration.blue} />
      <Circle cx={176} cy={132} r={24} stroke={illustration.cyan} strokeWidth={3} />
      <Path d="M168 124h0.1M184 124h0.1M168 140h0.1M184 140h0.1" strokeWidth={8} />
      <Path d="M168 124L184 140M184 124L168 140" stroke={illustration.white} strokeWidth={3} />
      <Path
        d="M86 250Q110 290 142 276C168 262 140 254 142 272Q150 294 204 278"
        stroke={illustration.blue}
      />
      <Rect x={46} y={214} width={42} height={50} fill={illustration.blue} />
      <Path
        d="M54 230L80 226M54 241L80 237M54 252L80 248"
        stroke={illustration.cyan}
        strokeWidth={3}
      />
      <Rect x={38} y={204} width={58} height={12} rx={4} fill={illustration.yellow} />
      <Rect x={38} y={262} width={58} height={12} rx={4} fill={illustration.yellow} />
    </RoomIllustration>
  );
}
