import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { OutlinedLine } from '@/components/illustrations/OutlinedLine';
import { RoomIllustration } from '@/components/illustrations/RoomIllustration';

export function ArmchairIllustration(): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  return (
    <RoomIllustration>
      <Path
        d="M258 74h16l-16 18h16M286 38h22l-22 24h22"
        stroke={accents.cyan.borderColor}
        strokeWidth={5}
      />
      <Path d="M94 246H114L106 278H94ZM228 246H248V278H236Z" fill={illustration.yellow} />
      <Path d="M96 200V110Q96 62 144 62H198Q246 62 246 110V200Z" fill={illustration.violet} />
      <Path d="M138 98h0.1M171 98h0.1M204 98h0.1" strokeWidth={7} />
      <Path
        d="M104 222V170A22 22 0 1 0 74 190V238Q74 252 88 252H254Q268 252 268 238V190A22 22 0 1 0 238 170V222Z"
        fill={illustration.violet}
      />
      <Path d="M104 194Q171 204 238 194V224H104Z" fill={illustration.paleViolet} />
      <Path d="M140 198C130 124 232 120 228 182Q226 200 200 200Z" fill={illustration.yellow} />
      <Path d="M180 141q5 8 2 17M198 142q4 8 0 17M214 152q1 7-4 13" strokeWidth={3} />
      <OutlinedLine
        d="M220 190Q226 216 204 226Q194 232 198 242"
        color={illustration.yellow}
        width={9}
      />
      <Path
        d="M118 168L116 144L134 155H148L166 144L164 168C176 210 106 210 118 168Z"
        fill={illustration.yellow}
      />
      <Path d="M125 176q5 5 10 0M147 176q5 5 10 0M139 186h4" strokeWidth={3} />
    </RoomIllustration>
  );
}
