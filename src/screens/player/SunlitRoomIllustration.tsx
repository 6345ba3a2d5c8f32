import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { PlantShape } from '@/components/illustrations/PlantShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

/** An armchair, a lamp and a plant by a window, with daylight on the floor. */
export function SunlitRoomIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Rect x={152} y={24} width={128} height={140} fill={illustration.cyan} />
      <Circle cx={247} cy={60} r={18} fill={illustration.yellow} />
      <Path d="M152 138Q190 104 280 144V164H152Z" fill={illustration.paleViolet} />
      <Path d="M216 24V164M152 96H280" />
      <Rect x={142} y={164} width={148} height={12} rx={2} fill={illustration.white} />
      <Path
        d="M172 260H216L190 294H134ZM226 260H270L256 294H200Z"
        fill={illustration.yellow}
        stroke="none"
      />
      <Path d="M38 246H54L48 266H38ZM106 246H122V266H112Z" fill={illustration.yellow} />
      <Path d="M80-200V44" stroke={illustration.violet} />
      <Circle cx={80} cy={74} r={11} fill={illustration.yellow} />
      <Path d="M48 72A32 30 0 0 1 112 72Z" fill={illustration.blue} />
      <Rect x={36} y={132} width={88} height={100} rx={22} fill={illustration.violet} />
      <Rect
        transform="translate(55 175) rotate(-8)"
        width={44}
        height={40}
        rx={8}
        fill={illustration.yellow}
      />
      <Rect x={40} y={208} width={80} height={24} rx={6} fill={illustration.paleViolet} />
      <Path
        d="M20 198A12 12 0 0 1 44 198V228H116V198A12 12 0 0 1 140 198V238Q140 248 130 248H30Q20 248 20 238Z"
        fill={illustration.violet}
      />
      <PlantShape x={302} y={270} />
    </RoomIllustration>
  );
}
