import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { PlantShape } from '@/components/illustrations/PlantShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import { StarShape } from '@/components/illustrations/StarShape';

import { PhoneShape } from './PhoneShape';

export function PrivacyIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <PhoneShape color={illustration.violet} />
      <Path d="M160 150H220V200H160Z" fill={illustration.yellow} />
      <Path d="M151 152L190 110L229 152Z" fill={illustration.cyan} />
      <Path d="M180 200V170H200V200Z" fill={illustration.blue} />
      <StarShape x={82} y={88} radius={17} />
      <StarShape x={294} y={76} radius={12} />
      <StarShape x={298} y={168} radius={18} />
      <PlantShape x={62} y={262} />
    </RoomIllustration>
  );
}
