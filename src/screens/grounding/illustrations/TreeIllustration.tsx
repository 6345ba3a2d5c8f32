import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function TreeIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Circle cx={292} cy={58} r={22} fill={illustration.yellow} />
      <CloudShape x={52} y={56} scale={0.75} />
      <OutlinedLine
        d="M171 250V294M162 250Q152 274 112 276M180 250Q190 274 232 274M142 270L132 292M204 270L214 292"
        color={illustration.violet}
        width={5}
      />
      <Path
        d="M104 168A34 34 0 0 1 92 104A38 38 0 0 1 136 56A42 42 0 0 1 206 56A38 38 0 0 1 250 104A34 34 0 0 1 238 168Q171 192 104 168Z"
        fill={illustration.cyan}
      />
      <Path
        d="M146 252Q162 226 159 172L132 142L141 134L163 154V118H177V146L200 126L208 135L182 166Q180 226 196 252Z"
        fill={illustration.violet}
      />
      <G fill={illustration.yellow} strokeWidth={3}>
        <Circle cx={110} cy={134} r={9} />
        <Circle cx={134} cy={94} r={9} />
        <Circle cx={178} cy={72} r={9} />
        <Circle cx={216} cy={98} r={9} />
        <Circle cx={234} cy={140} r={9} />
        <Circle cx={250} cy={240} r={9} />
      </G>
    </RoomIllustration>
  );
}
