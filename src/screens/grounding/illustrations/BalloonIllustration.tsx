import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function BalloonIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path d="M-190 250L-70 170L0 226L60 168L150 250Z" fill={illustration.paleViolet} />
      <Path d="M60 168L88 194L70 192L60 202L50 192L34 193Z" fill={illustration.white} />
      <Path d="M214 250L300 186L350 226L420 170L530 250Z" fill={illustration.violet} />
      <CloudShape x={298} y={112} scale={0.75} />
      <Path d="M170 166L174 196M202 166L198 196" stroke={accents.cyan.borderColor} />
      <Path
        d="M168 168C146 146 122 126 122 92C122 10 250 10 250 92C250 126 226 146 204 168Z"
        fill={illustration.blue}
      />
      <Path d="M176 168C140 110 140 38 186 31C232 38 232 110 196 168Z" fill={illustration.white} />
      <Path d="M182 168C166 110 166 48 186 31C206 48 206 110 190 168Z" fill={illustration.cyan} />
      <Rect x={164} y={164} width={44} height={11} rx={3} fill={illustration.deepBlue} />
      <Path d="M168 194H204L200 220H172Z" fill={illustration.yellow} />
      <CloudShape x={86} y={140} scale={0.7} />
    </RoomIllustration>
  );
}
