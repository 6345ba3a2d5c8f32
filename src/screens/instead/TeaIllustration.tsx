import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { PlantShape } from '@/components/illustrations/PlantShape';

export function TeaIllustration(): ReactNode {
  const { illustration, colors, accents } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 150" preserveAspectRatio="xMidYMax meet">
      <Path d="M-300 128H650V160H-300Z" fill={colors.surface} />
      <Rect x={24} y={108} width={92} height={20} rx={3} fill={illustration.violet} />
      <Rect x={34} y={90} width={74} height={18} rx={3} fill={illustration.white} />
      <Path d="M40 108V128M100 108V128" />
      <Path d="M54 99H88" stroke={illustration.blue} />
      <Circle cx={70} cy={72} r={18} fill={illustration.yellow} />
      <Path d="M70 55Q72 38 90 39Q88 55 70 55Z" fill={illustration.cyan} />
      <OutlinedLine d="M196 83H204A14 14 0 0 1 204 111H194" color={illustration.blue} width={6} />
      <Path d="M138 68H198V112Q198 128 182 128H154Q138 128 138 112Z" fill={illustration.blue} />
      <Path d="M160 68V90" />
      <Rect x={151} y={90} width={18} height={20} rx={2} fill={illustration.yellow} />
      <Path
        d="M156 54Q148 46 156 38T156 22M180 54Q172 46 180 38T180 22"
        stroke={accents.amber.borderColor}
      />
      <PlantShape x={280} y={128} />
    </Illustration>
  );
}
