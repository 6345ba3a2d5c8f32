import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function WindowIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path d="M104 206V112A82 82 0 0 1 268 112V206Z" fill={illustration.white} />
      <Path d="M118 196V112A68 68 0 0 1 254 112V196Z" fill={illustration.cyan} />
      <Circle cx={218} cy={94} r={17} fill={illustration.yellow} />
      <CloudShape x={152} y={108} scale={0.55} />
      <Path d="M118 196V162Q160 128 214 196Z" fill={illustration.paleViolet} />
      <Path d="M150 196Q210 136 254 156V196Z" fill={illustration.violet} />
      <Path d="M186 44V196M118 124H254" />
      <Rect x={96} y={196} width={180} height={15} rx={3} fill={illustration.white} />
      <OutlinedLine d="M150 268Q196 276 192 240" color={illustration.yellow} width={9} />
      <Path
        d="M100 274C86 244 100 216 114 204H142C156 216 170 244 156 274Z"
        fill={illustration.yellow}
      />
      <Path
        d="M104 180L102 154L121 167H135L154 154L152 180C162 220 94 220 104 180Z"
        fill={illustration.yellow}
      />
      <Path
        d="M119 228Q128 232 137 228M114 242Q128 248 142 242M117 256Q128 261 139 256"
        strokeWidth={3}
      />
      <Circle cx={254} cy={264} r={15} fill={illustration.blue} />
      <Path d="M242 256Q258 260 260 277" stroke={illustration.white} strokeWidth={3} />
      <Circle cx={254} cy={264} r={15} />
    </RoomIllustration>
  );
}
