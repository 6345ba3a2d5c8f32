import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { PlantShape } from '@/components/illustrations/PlantShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

import { PhoneShape } from './PhoneShape';

export function NotificationIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <PhoneShape color={illustration.cyan} />
      <Rect x={88} y={90} width={204} height={66} rx={14} fill={illustration.yellow} />
      <Rect x={102} y={103} width={40} height={40} rx={9} fill={illustration.blue} />
      <Path
        d="M116 114V132M128 114V132"
        stroke={illustration.white}
        strokeWidth={6}
        strokeLinecap="butt"
      />
      <Path d="M158 114H214M158 132H270" strokeWidth={5} />
      <PlantShape x={52} y={262} />
    </RoomIllustration>
  );
}
