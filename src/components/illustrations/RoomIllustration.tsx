import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from './Illustration';

/** A scene 342 units wide whose floor starts at y = 250. */
export function RoomIllustration({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <Illustration viewBox="0 10 342 295" preserveAspectRatio="xMidYMax meet">
      <Path d="M-600 250H950V320H-600Z" fill={colors.surface} />
      {children}
    </Illustration>
  );
}
