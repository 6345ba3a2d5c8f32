import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import { OutlinedLine } from '@/components/illustrations/OutlinedLine';

const ATTACHED_SEED_ANGLES = [0, 36, 108, 144, 216, 252, 288, 324];
const DETACHED_SEED_TRANSFORMS = [
  'translate(200 126) rotate(48)',
  'translate(232 76) rotate(28)',
  'translate(270 144) rotate(38) scale(0.9)',
  'translate(294 74) rotate(16) scale(0.75)',
];

export function DandelionIllustration(): ReactNode {
  const { illustration, accents } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 10 342 295" preserveAspectRatio="xMidYMax meet">
      <Circle cx={262} cy={246} r={42} fill={illustration.yellow} />
      <Path d="M90 310Q230 210 360 250T640 240V310Z" fill={illustration.paleViolet} />
      <Circle cx={118} cy={112} r={66} fill={illustration.white} />
      <OutlinedLine d="M118 112Q118 200 104 270" color={illustration.cyan} />
      {ATTACHED_SEED_ANGLES.map((angle) => (
        <Path
          key={angle}
          transform={`translate(118 112) rotate(${angle})`}
          d="M0-14V-54M-9-51L0-40L9-51"
          stroke={illustration.violet}
          strokeWidth={3}
        />
      ))}
      <Circle cx={118} cy={112} r={14} fill={illustration.yellow} />
      {DETACHED_SEED_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} strokeWidth={3}>
          <Path d="M0 8V-14" stroke={accents.violet.borderColor} />
          <Path d="M0-12L-16-26Q0-42 16-26Z" fill={illustration.white} />
          <Circle cy={10} r={4.5} fill={illustration.yellow} />
        </G>
      ))}
      <Path d="M105 262C70 256 52 232 50 202C84 206 104 228 105 262Z" fill={illustration.cyan} />
      <Path
        d="M105 264C114 230 136 212 168 210C162 242 140 260 105 264Z"
        fill={illustration.blue}
      />
      <Path d="M-300 250Q-160 300-30 268Q120 226 290 310H-300Z" fill={illustration.violet} />
    </Illustration>
  );
}
