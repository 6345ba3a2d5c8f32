import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function LemonadeIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Circle cx={228} cy={104} r={38} fill={illustration.yellow} />
      <Path d="M228 78V130M202 104H254M210 86L246 122M246 86L210 122" stroke={illustration.white} />
      <Circle cx={228} cy={104} r={27} stroke={illustration.white} />
      <Path d="M116 104H228L214 272H130Z" fill={illustration.white} />
      <OutlinedLine d="M166 150L148 58L114 44" color={illustration.violet} width={8} />
      <Path d="M119 140q26-12 53 0t53 0L214 272H130Z" fill={illustration.cyan} />
      <Path d="M116 104H228" />
      <G fill={illustration.white} strokeWidth={3}>
        <Rect x={140} y={162} width={30} height={30} rx={5} transform="rotate(-14 155 177)" />
        <Rect x={174} y={196} width={28} height={28} rx={5} transform="rotate(16 188 210)" />
      </G>
      <Path
        d="M198 170h0.1M150 224h0.1M170 250h0.1M196 248h0.1"
        stroke={illustration.white}
        strokeWidth={8}
      />
      <Path d="M278 222Q280 196 308 196Q306 222 278 222Z" fill={illustration.cyan} />
      <Path
        d="M240 240C250 212 294 212 304 240Q314 246 304 253C294 280 250 280 240 253Q230 246 240 240Z"
        fill={illustration.yellow}
      />
      <Path d="M256 240Q262 231 274 231" stroke={illustration.white} />
    </RoomIllustration>
  );
}
