import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { Illustration } from '@/components/illustrations/Illustration';

/** Replaces the count after the last cycle. */
export function RestingFace(): ReactNode {
  return (
    <Illustration viewBox="-100 -100 200 200">
      <Path d="M-29-7q9 10 18 0M11-7q9 10 18 0M-10 17q10 8 20 0" />
    </Illustration>
  );
}
