import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';

export function WaveTileIllustration(): ReactNode {
  const { illustration } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 0 160 108" preserveAspectRatio="xMaxYMax meet">
      <G strokeWidth={3}>
        <Path
          d="M-340 76H-4C30 74 50 62 72 38C92 16 112 2 130 12C144 20 146 38 135 44C133 33 116 32 113 46C110 64 140 74 164 68V112H-340Z"
          fill={illustration.cyan}
        />
        <Path d={`M-340 90q16-13 32 0t${' 32 0'.repeat(15)}V112H-340Z`} fill={illustration.blue} />
      </G>
    </Illustration>
  );
}
