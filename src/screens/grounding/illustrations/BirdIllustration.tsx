import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function BirdIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path d="M176 250Q350 170 540 250Z" fill={illustration.paleViolet} />
      <OutlinedLine d="M-220 226Q60 232 236 196" color={illustration.violet} width={9} />
      <Path d="M234 196Q244 166 278 168Q270 200 234 196Z" fill={illustration.cyan} />
      <Path d="M46 220Q18 204 24 176Q52 188 46 220Z" fill={illustration.cyan} />
      <OutlinedLine d="M142 186V206M164 184V203" color={illustration.yellow} width={3} />
      <Path d="M112 150L54 128L62 148L52 162L116 176Z" fill={illustration.violet} />
      <Path d="M206 88L236 80L216 98L234 108L206 110Z" fill={illustration.yellow} />
      <Path
        d="M96 148Q136 136 140 98C146 54 210 58 210 100C222 156 190 190 152 190Q108 190 96 148Z"
        fill={illustration.blue}
      />
      <Path
        d="M212 116C214 164 188 190 152 190Q172 178 176 150Q182 118 212 116Z"
        fill={illustration.yellow}
      />
      <Path
        d="M112 156Q140 146 154 126Q176 166 138 170Q122 168 112 156Z"
        fill={illustration.white}
      />
      <Path d="M178 94q7 7 14 0" />
      <Path
        d="M262 74V40L290 34V66M298 132V100q14 4 14 16"
        stroke={accents.cyan.borderColor}
        strokeWidth={5}
      />
      <G fill={illustration.yellow} strokeWidth={3}>
        <Circle cx={255} cy={76} r={9} />
        <Circle cx={283} cy={68} r={9} />
        <Circle cx={291} cy={134} r={9} />
      </G>
    </RoomIllustration>
  );
}
