import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { StarShape } from '@/components/illustrations/StarShape';

export function LockedNotebookIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 200">
      <StarShape x={52} y={62} radius={14} />
      <StarShape x={70} y={142} radius={8} />
      <StarShape x={282} y={48} radius={9} />
      <StarShape x={302} y={132} radius={13} />
      <G transform="rotate(-5 164 100)">
        <Rect x={112} y={34} width={114} height={142} rx={8} fill={illustration.white} />
        <Rect x={104} y={24} width={114} height={142} rx={8} fill={illustration.blue} />
        <Path d="M124 24H112Q104 24 104 32V158Q104 166 112 166H124Z" fill={illustration.deepBlue} />
        <Rect x={142} y={44} width={58} height={32} rx={3} fill={illustration.white} />
        <Path d="M153 55H189M153 65H176" stroke={illustration.blue} />
        <Path d="M232 94H186A12 12 0 0 0 186 118H232Z" fill={illustration.cyan} />
      </G>
      <OutlinedLine d="M212 118V102A17 17 0 0 1 246 102V118" color={illustration.white} width={6} />
      <Rect x={197} y={114} width={64} height={52} rx={8} fill={illustration.yellow} />
      <Circle cx={229} cy={135} r={5} fill={illustration.stroke} />
      <Path d="M229 138V150" strokeWidth={6} />
    </Illustration>
  );
}
