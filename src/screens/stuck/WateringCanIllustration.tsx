import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { PlantShape } from '@/components/illustrations/PlantShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function WateringCanIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <G transform="translate(112 110) rotate(22)">
        <OutlinedLine d="M-42-26C-96-34-92 40-44 30" color={illustration.blue} width={8} />
        <Path d="M40 8L92-44L100-34L44 38Z" fill={illustration.blue} />
        <Path d="M86-44L102-68L124-42L98-30Z" fill={illustration.yellow} />
        <Path d="M-40-44H40L48 48H-48Z" fill={illustration.blue} />
        <Path d="M-43-12H43L45 14H-45Z" fill={illustration.white} />
      </G>
      <Path
        d="M252 96q12 2 20 12M256 120q6 4 9 13M284 122l5 12M242 132l3 11"
        stroke={illustration.cyan}
        strokeWidth={6}
      />
      <G transform="translate(262 278) scale(1.35)" strokeWidth={3}>
        <PlantShape x={0} y={0} />
      </G>
    </RoomIllustration>
  );
}
