import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { RoomIllustration } from './RoomIllustration';

/** A closed box under an umbrella in the rain. */
export function UmbrellaIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path
        d="M-40 60l-7 20M20 110l-7 20M-24 176l-7 20M52 36l-7 20M34 200l-7 20M300 34l-7 20M336 104l-7 20M384 52l-7 20M316 190l-7 20M378 170l-7 20"
        stroke={illustration.cyan}
        strokeWidth={7}
      />
      <Path d="M171 30V200" strokeWidth={7} />
      <Path
        d="M66 140A105 96 0 0 1 276 140Q241 116 206 140Q171 116 136 140Q101 116 66 140Z"
        fill={illustration.violet}
      />
      <Path d="M171 44Q208 78 206 140Q171 116 136 140Q134 78 171 44Z" fill={illustration.white} />
      <Rect x={116} y={204} width={110} height={72} rx={4} fill={illustration.yellow} />
      <Rect x={106} y={184} width={130} height={26} rx={4} fill={illustration.blue} />
      <Rect x={151} y={228} width={40} height={18} rx={4} fill={illustration.white} />
    </RoomIllustration>
  );
}
