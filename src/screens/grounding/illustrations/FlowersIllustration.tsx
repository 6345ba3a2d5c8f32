import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

const PETALS_PATH =
  'M-14-24A15 15 0 1 1 14-24A15 15 0 1 1 28 0A15 15 0 1 1 14 24A15 15 0 1 1-14 24A15 15 0 1 1-28 0A15 15 0 1 1-14-24Z';
const FLOWERS = [
  { transform: 'translate(132 116) rotate(14)', colorName: 'white' },
  { transform: 'translate(220 78) rotate(-8)', colorName: 'paleViolet' },
] as const;

export function FlowersIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path
        d="M284 112q-11-12 0-24t0-24M306 134q-9-10 0-20t0-20M70 172q-9-10 0-20t0-20"
        stroke={accents.cyan.borderColor}
        strokeWidth={5}
      />
      <OutlinedLine d="M174 196Q168 156 136 118M182 196Q190 130 220 82" color={illustration.cyan} />
      <Path d="M186 180Q200 142 242 148Q228 184 186 180Z" fill={illustration.cyan} />
      {FLOWERS.map(({ transform, colorName }) => (
        <G key={transform} transform={transform}>
          <Path d={PETALS_PATH} fill={illustration[colorName]} />
          <Circle r={13} fill={illustration.yellow} />
        </G>
      ))}
      <Path
        d="M156 186H200L196 204C230 220 228 258 206 274H150C128 258 126 220 160 204Z"
        fill={illustration.blue}
      />
      <Path
        d="M147 238q8-10 15.5 0t15.5 0t15.5 0t15.5 0"
        stroke={illustration.white}
        strokeWidth={5}
      />
      <Path d="M246 274Q256 254 278 264Q270 284 246 274Z" fill={illustration.paleViolet} />
    </RoomIllustration>
  );
}
