import type { ReactNode } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

const SOCK_PATH = 'M0-130H52V-60Q60-42 90-35C122-30 120 0 96 0H22C-2 0-6-20 0-40Z';
const LEG_TRANSFORMS = ['translate(168 266)', 'translate(82 278)'];

export function SocksIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Ellipse cx={176} cy={270} rx={138} ry={24} fill={illustration.paleViolet} />
      {LEG_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d={SOCK_PATH} fill={illustration.white} />
          <Path
            d="M2-112H50M2-88H50M2-64H50"
            stroke={illustration.violet}
            strokeWidth={11}
            strokeLinecap="butt"
          />
          <Path d="M0-40Q30-34 28 0H22C-2 0-6-20 0-40Z" fill={illustration.yellow} />
          <Path d="M90-35C122-30 120 0 96 0H84Q76-20 90-35Z" fill={illustration.yellow} />
          <Path d={SOCK_PATH} />
          <Path d="M-22-520H74L58-146H-6Z" fill={illustration.blue} />
          <Rect x={-11} y={-152} width={74} height={24} rx={4} fill={illustration.cyan} />
        </G>
      ))}
    </RoomIllustration>
  );
}
