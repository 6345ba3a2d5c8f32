import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function TeapotIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path d="M290 92q-11-12 0-24t0-24" stroke={accents.cyan.borderColor} strokeWidth={6} />
      <Rect x={78} y={244} width={196} height={30} rx={5} fill={illustration.violet} />
      <Path d="M274 252H104a7 7 0 0 0 0 14H274Z" fill={illustration.white} strokeWidth={3} />
      <Rect x={94} y={216} width={168} height={28} rx={5} fill={illustration.yellow} />
      <Path d="M114 216V244M242 216V244M152 230H204" />
      <OutlinedLine d="M128 132C66 112 68 196 126 188" color={illustration.blue} width={9} />
      <Path
        d="M232 150Q256 150 260 126Q264 106 292 108Q278 122 278 144Q274 190 228 194Z"
        fill={illustration.blue}
      />
      <Circle cx={178} cy={78} r={10} fill={illustration.yellow} />
      <Path d="M144 110Q148 86 178 86Q208 86 212 110Z" fill={illustration.cyan} />
      <Path
        d="M142 110H214C252 134 250 194 216 216H140C106 194 104 134 142 110Z"
        fill={illustration.blue}
      />
      <Path
        d="M150 142h0.1M178 138h0.1M206 142h0.1M136 166h0.1M164 165h0.1M192 165h0.1M220 166h0.1M150 190h0.1M178 192h0.1M206 190h0.1"
        stroke={illustration.white}
        strokeWidth={11}
      />
    </RoomIllustration>
  );
}
