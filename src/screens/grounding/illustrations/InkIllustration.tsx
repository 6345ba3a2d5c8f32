import type { ReactNode } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';
import { StarShape } from '@/components/illustrations/StarShape';

export function InkIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <OutlinedLine d="M174 156L196 116" color={illustration.white} width={3} />
      <Path
        d="M192 122C186 70 232 30 292 26C290 50 280 66 266 78L250 80L256 88Q230 116 192 122Z"
        fill={illustration.white}
      />
      <Path d="M194 119Q218 82 258 54" />
      <Path
        d="M146 150H196V174Q238 180 238 208V258Q238 274 222 274H120Q104 274 104 258V208Q104 180 146 174Z"
        fill={illustration.white}
      />
      <Path
        d="M114 208q28-14 57 0t57 0V254Q228 264 218 264H124Q114 264 114 254Z"
        fill={illustration.indigo}
        stroke="none"
      />
      <Rect x={138} y={142} width={66} height={18} rx={4} fill={illustration.deepBlue} />
      <Path
        d="M172 220A17 17 0 1 0 187 242A14 14 0 0 1 172 220Z"
        fill={illustration.yellow}
        stroke="none"
      />
      <StarShape x={134} y={228} radius={9} />
      <StarShape x={208} y={238} radius={10} />
      <Ellipse cx={280} cy={272} rx={26} ry={10} fill={illustration.deepBlue} />
      <Ellipse cx={314} cy={287} rx={8} ry={4.5} fill={illustration.deepBlue} strokeWidth={3} />
      <Path
        d="M22 282c14 0 22-20 14-18s0 18 10 18s22-20 14-18s0 22 28 16"
        stroke={illustration.blue}
      />
    </RoomIllustration>
  );
}
