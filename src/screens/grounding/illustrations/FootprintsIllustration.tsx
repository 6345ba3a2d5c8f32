import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

const FOOT_TRANSFORMS = [
  'translate(209 160) rotate(5)',
  'translate(133 160) scale(-1 1) rotate(5)',
];

export function FootprintsIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Circle cx={171} cy={158} r={126} fill={illustration.violet} />
      <Circle cx={171} cy={158} r={115} stroke={illustration.white} strokeDasharray={[5, 11]} />
      <Circle cx={171} cy={158} r={103} fill={illustration.paleViolet} />
      {FOOT_TRANSFORMS.map((transform) => (
        <G key={transform} transform={transform} fill={illustration.white}>
          <Path d="M-24-26C-22-50 26-44 28-14C30 10 20 26 18 50C16 76-22 76-20 48C-18 30-6 24-10 6C-12-6-25-10-24-26Z" />
          <G strokeWidth={3}>
            <Ellipse cx={-16} cy={-59} rx={10} ry={12} />
            <Circle cx={4} cy={-57} r={7} />
            <Circle cx={19} cy={-50} r={6} />
            <Circle cx={30} cy={-40} r={5} />
            <Circle cx={37} cy={-28} r={4.5} />
          </G>
          <G fill={illustration.yellow} stroke="none">
            <Ellipse cx={2} cy={-21} rx={17} ry={11} transform="rotate(18 2 -21)" />
            <Circle cx={-1} cy={50} r={11} />
          </G>
        </G>
      ))}
    </RoomIllustration>
  );
}
