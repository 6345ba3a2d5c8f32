import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function MugIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path
        d="M188 104q-14-15 0-30t0-30M226 104q-12-13 0-26"
        stroke={accents.cyan.borderColor}
        strokeWidth={6}
      />
      <Path d="M286 246h12M286 256h12M286 266h12" stroke={accents.cyan.borderColor} />
      <Path d="M286 238H128A18 18 0 0 0 128 274H286Z" fill={illustration.cyan} />
      <Path
        d="M238 238H250V274H238ZM262 238H274V274H262Z"
        fill={illustration.white}
        strokeWidth={3}
      />
      <Path d="M286 256H134" />
      <OutlinedLine d="M254 146C304 138 304 210 252 204" color={illustration.violet} width={11} />
      <Path d="M148 122H260V206Q260 238 228 238H180Q148 238 148 206Z" fill={illustration.violet} />
      <Path d="M148 148H260V184H148Z" fill={illustration.white} />
      <Path d="M162 172l14-12l14 12l14-12l14 12l14-12l14 12" stroke={illustration.blue} />
      <Path d="M70 272Q96 296 130 288T196 292" stroke={illustration.yellow} strokeWidth={5} />
      <Circle cx={66} cy={238} r={35} fill={illustration.yellow} />
      <Path
        d="M42 213Q74 230 82 269M55 205Q86 222 93 260M32 234Q44 228 56 224M33 249Q48 240 66 235M42 263Q56 252 74 248M82 226L94 217"
        strokeWidth={3}
      />
    </RoomIllustration>
  );
}
