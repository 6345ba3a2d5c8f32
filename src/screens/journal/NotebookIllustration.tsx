import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { StarShape } from '@/components/illustrations/StarShape';

export function NotebookIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 200">
      <StarShape x={38} y={48} radius={13} />
      <StarShape x={26} y={84} radius={7} />
      <StarShape x={308} y={150} radius={10} />
      <Path d="M66 50H276V164H186Q171 175 156 164H66Z" fill={illustration.blue} />
      <Path d="M104 140V183L114 176L124 183V140Z" fill={illustration.violet} />
      <Path d="M171 48Q128 26 78 40V152Q128 138 171 160Z" fill={illustration.white} />
      <Path d="M171 48Q214 26 264 40V152Q214 138 171 160Z" fill={illustration.yellow} />
      <Path
        d="M98 66Q126 60 152 72M98 90Q126 84 152 96M98 114Q112 111 126 112"
        stroke={illustration.blue}
      />
      <Path d="M272 44L288 58L232 120L210 128L216 106Z" fill={illustration.cyan} />
      <Path d="M216 106L232 120L210 128Z" fill={illustration.white} />
      <Path d="M272 44L280 35L296 49L288 58Z" fill={illustration.violet} />
    </Illustration>
  );
}
