import type { ReactNode } from 'react';
import { G } from 'react-native-svg';

import { DoorShape } from './DoorShape';
import { PlantShape } from './PlantShape';
import { RoomIllustration } from './RoomIllustration';

export function DoorIllustration({ isLit }: { isLit?: boolean }): ReactNode {
  return (
    <RoomIllustration>
      <G transform="translate(122 40) scale(1.4)" strokeWidth={3}>
        <DoorShape isLit={isLit} />
      </G>
      <PlantShape x={58} y={262} />
    </RoomIllustration>
  );
}
