import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function SofaIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path d="M272 104H316L338 248H250Z" fill={illustration.yellow} opacity={0.35} stroke="none" />
      <OutlinedLine d="M294 104V264M278 268H310" color={illustration.white} />
      <Path d="M278 60H310L322 104H266Z" fill={illustration.yellow} />
      <Path d="M44 250H60L56 276H46ZM216 250H232L230 276H220Z" fill={illustration.yellow} />
      <Rect x={42} y={146} width={192} height={80} rx={22} fill={illustration.violet} />
      <Path d="M138 146V210" />
      <Rect
        x={66}
        y={168}
        width={44}
        height={44}
        rx={9}
        transform="rotate(-12 88 190)"
        fill={illustration.cyan}
      />
      <Path d="M54 206H222V232H54Z" fill={illustration.paleViolet} />
      <Path d="M138 206V232" />
      <Path
        d="M56 230V196A18 18 0 0 0 20 196V244Q20 256 32 256H244Q256 256 256 244V196A18 18 0 0 0 220 196V230Z"
        fill={illustration.violet}
      />
      <Path
        d="M178 134C160 112 142 92 142 70A36 36 0 0 1 214 70C214 92 196 112 178 134Z"
        fill={illustration.blue}
      />
      <Circle cx={178} cy={70} r={14} fill={illustration.white} />
      <Rect x={44} y={56} width={66} height={56} rx={3} fill={illustration.white} />
      <Circle cx={92} cy={74} r={7} fill={illustration.yellow} strokeWidth={3} />
      <Path d="M44 112V100L66 80L98 112Z" fill={illustration.cyan} />
    </RoomIllustration>
  );
}
