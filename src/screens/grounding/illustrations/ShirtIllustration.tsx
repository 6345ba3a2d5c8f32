import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

const SHIRT_PATH =
  'M118 100H144Q165 124 186 100H212L252 134L232 160L216 148V228H114V148L98 160L78 134Z';

export function ShirtIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <CloudShape x={246} y={58} scale={0.8} />
      <Path d="M-240 40Q171 160 582 40" stroke={accents.cyan.borderColor} />
      <Path d={SHIRT_PATH} fill={illustration.white} />
      <Path d={SHIRT_PATH} fill={illustration.cyan} fillOpacity={0.36} />
      <Path d="M126 168H204M126 188H204M126 208H204" stroke={illustration.white} strokeWidth={7} />
      <Path
        d="M278 98H302V144Q302 152 296 158L278 174C264 184 252 166 264 156L278 142Z"
        fill={illustration.white}
      />
      <Path d="M278 98H302V116H278Z" fill={illustration.paleViolet} />
      <G fill={illustration.yellow} strokeWidth={3}>
        <Rect x={122} y={84} width={10} height={28} rx={3} />
        <Rect x={198} y={84} width={10} height={28} rx={3} />
        <Rect x={285} y={82} width={10} height={24} rx={3} />
      </G>
      <Path d="M32 238Q40 214 60 226Q80 212 88 238Z" fill={illustration.white} />
      <Path d="M22 238H98L90 278H30Z" fill={illustration.violet} />
      <Path d="M44 250V266M60 250V266M76 250V266" stroke={illustration.white} />
    </RoomIllustration>
  );
}
