import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { Illustration } from '@/components/illustrations/Illustration';

/** In the order in which they fill. */
const TILES = [
  { column: 0, row: 0, color: 'yellow' },
  { column: 2, row: 0, color: 'cyan' },
  { column: 1, row: 1, color: 'violet' },
  { column: 3, row: 1, color: 'yellow' },
  { column: 3, row: 0, color: 'violet' },
  { column: 0, row: 1, color: 'cyan' },
  { column: 1, row: 0, color: 'white' },
  { column: 2, row: 1, color: 'white' },
] as const;

export function AppGridIllustration({ filledCount }: { filledCount: number }): ReactNode {
  const { illustration, accents } = useUnistyles().theme;
  return (
    <Illustration viewBox="-8 -8 294 146">
      {TILES.map(({ column, row, color }, index) => (
        <G key={index} transform={`translate(${column * 74} ${row * 74})`}>
          {index < filledCount ? (
            <>
              <Rect width={56} height={56} rx={13} fill={illustration[color]} />
              <Path d="M21 18V38M35 18V38" strokeWidth={7} strokeLinecap="butt" />
            </>
          ) : (
            <Rect
              width={56}
              height={56}
              rx={13}
              stroke={accents.violet.borderColor}
              strokeWidth={3}
              strokeDasharray="1.2 7.2"
            />
          )}
        </G>
      ))}
    </Illustration>
  );
}
