import type { ReactNode } from 'react';
import {} from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import { StarShape } from '@/components/illustrations/StarShape';

const BAND_COLOR_NAMES = ['blue', 'cyan', 'white', 'yellow', 'violet'] as const;

export function RainbowIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <StarShape x={44} y={84} radius={13} />
      <StarShape x={292} y={60} radius={17} />
      <StarShape x={112} y={44} radius={8} />
      {BAND_COLOR_NAMES.map((colorName, index) => {
        const radius = 112 - index * 19;
        return (
          <OutlinedLine
            key={colorName}
            d={`M${171 - radius} 240V196a${radius} ${radius} 0 0 1 ${2 * radius} 0V240`}
            color={illustration[colorName]}
            width={15}
          />
        );
      })}
      <CloudShape x={96} y={272} scale={1.7} />
      <CloudShape x={250} y={272} scale={1.7} />
    </RoomIllustration>
  );
}
