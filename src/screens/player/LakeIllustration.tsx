import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';

/** A moored boat and reeds on a lake, under a low sun. */
export function LakeIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 342 280" preserveAspectRatio="xMidYMax meet">
      <Circle cx={206} cy={86} r={62} fill={illustration.yellow} />
      <Path
        d="M40 50A13 13 0 1 1 44 25A19 19 0 0 1 80 24A14 14 0 1 1 90 50Z"
        fill={illustration.white}
      />
      <Path
        d="M236-14A11 11 0 1 1 240-35A16 16 0 0 1 270-36A12 12 0 1 1 279-14Z"
        fill={illustration.white}
      />
      <Path
        d="M118-8Q128-18 136-6Q144-18 154-8M86-30Q93-38 99-29Q105-38 112-30"
        stroke={illustration.violet}
      />
      <Path d="M170 150Q270 70 350 84T640 60V150Z" fill={illustration.paleViolet} />
      <Path d="M-300 60Q-150 140-40 100T110 96Q170 116 224 150H-300Z" fill={illustration.violet} />
      <Path d="M-300 146H640V290H-300Z" fill={illustration.cyan} />
      <Path d="M176 162H252M198 176H238" stroke={illustration.yellow} strokeWidth={6} />
      <Path
        d="M-110 200H-60M22 168H58M74 256H150M166 256H186M400 190H450"
        stroke={illustration.white}
        strokeWidth={5}
      />
      <G transform="translate(128 238)">
        <Path d="M-84-46Q0-26 84-46Q76-12 52 0H-52Q-76-12-84-46Z" fill={illustration.white} />
        <Path d="M-75-23Q0-9 75-23Q66-7 52 0H-52Q-66-7-75-23Z" fill={illustration.deepBlue} />
        <Path d="M-6-37L-38-64" />
        <Path d="M-34-68L-52-85L-64-71L-42-57Z" fill={illustration.yellow} />
      </G>
      <Path d="M286 280Q286 246 278 222M304 280V202M320 280Q320 256 327 238" />
      <OutlinedLine d="M278 222L272 204M304 200V180" color={illustration.yellow} width={8} />
      <Path d="M216 290Q270 246 350 256T640 240V290Z" fill={illustration.indigo} />
    </Illustration>
  );
}
