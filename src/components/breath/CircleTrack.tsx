import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';
import type { AccentName } from '@/constants/tokens';

const RADIUS = 98;
const DOT_COUNT = 64;

export function CircleTrack({ accent }: { accent: AccentName }): ReactNode {
  const { backgroundColor, borderColor } = useUnistyles().theme.accents[accent];
  return (
    <Illustration viewBox="-100 -100 200 200">
      <Circle
        r={RADIUS}
        fill={backgroundColor}
        stroke={borderColor}
        strokeWidth={3}
        strokeDasharray={[1, (2 * Math.PI * RADIUS) / DOT_COUNT - 1]}
      />
    </Illustration>
  );
}
