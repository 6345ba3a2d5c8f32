import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function BootIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <G fill={illustration.yellow}>
        <Path d="M46 96H66V140H82L56 172L30 140H46Z" />
        <Path d="M250 70H270V114H286L260 146L234 114H250Z" />
      </G>
      <Ellipse cx={180} cy={272} rx={146} ry={26} fill={illustration.cyan} />
      <Ellipse cx={180} cy={271} rx={122} ry={15} stroke={illustration.white} />
      <Path d="M88-250H196L180 118H104Z" fill={illustration.blue} />
      <Path
        d="M106 126H180Q182 186 240 200Q278 210 276 250H98Q92 214 104 190Z"
        fill={illustration.violet}
      />
      <Path d="M240 200Q278 210 276 250H226Q222 218 240 200Z" fill={illustration.white} />
      <Circle cx={134} cy={186} r={15} fill={illustration.yellow} />
      <Path
        d="M166 162l14-6M176 182l14-9M194 198l11-11"
        stroke={illustration.white}
        strokeWidth={5}
      />
      <Rect x={92} y={246} width={190} height={24} rx={10} fill={illustration.white} />
      <Rect x={97} y={110} width={90} height={26} rx={4} fill={illustration.cyan} />
    </RoomIllustration>
  );
}
