import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function HouseIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Circle cx={68} cy={70} r={28} fill={illustration.yellow} />
      <CloudShape x={280} y={64} scale={0.8} />
      <Path d="M-200 250Q-10 130 130 250Z" fill={illustration.paleViolet} />
      <Path d="M200 250Q350 120 540 250Z" fill={illustration.paleViolet} />
      <Rect x={204} y={78} width={24} height={52} fill={illustration.blue} />
      <Rect x={100} y={146} width={142} height={116} fill={illustration.white} />
      <Path d="M80 154L171 66L262 154Z" fill={illustration.violet} />
      <Circle cx={171} cy={120} r={13} fill={illustration.yellow} />
      <Path d="M144 264H162L206 298H154Z" fill={illustration.yellow} opacity={0.55} stroke="none" />
      <Rect x={120} y={186} width={42} height={76} fill={illustration.yellow} />
      <Path d="M120 186L146 194V270L120 262Z" fill={illustration.blue} />
      <Rect x={182} y={186} width={40} height={40} fill={illustration.yellow} />
      <Path d="M202 186V226M182 206H222" strokeWidth={3} />
      <Path
        d="M232 268a17 17 0 0 1 4-33a21 21 0 0 1 41 1a16 16 0 0 1 3 32Z"
        fill={illustration.cyan}
      />
    </RoomIllustration>
  );
}
