import type { ReactNode } from 'react';
import { Circle, Ellipse, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function StonesIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Circle cx={232} cy={112} r={58} fill={illustration.yellow} />
      <CloudShape x={64} y={86} scale={0.9} />
      <Path d="M84 246C84 206 250 200 256 242C260 284 84 286 84 246Z" fill={illustration.violet} />
      <Path
        d="M108 190C110 156 226 160 228 192C230 224 106 224 108 190Z"
        fill={illustration.cyan}
      />
      <Path
        d="M130 148C128 120 208 114 212 142C214 172 132 174 130 148Z"
        fill={illustration.white}
      />
      <Path d="M146 108C146 82 192 84 192 108C192 130 146 130 146 108Z" fill={illustration.blue} />
      <Path d="M106 240Q114 230 134 227M126 188Q132 180 146 179" stroke={illustration.white} />
      <Path d="M288 268Q264 250 268 224Q290 238 288 268Z" fill={illustration.cyan} />
      <Path d="M288 268Q288 230 312 214Q318 250 288 268Z" fill={illustration.paleViolet} />
      <Ellipse cx={52} cy={272} rx={18} ry={10} fill={illustration.paleViolet} />
    </RoomIllustration>
  );
}
