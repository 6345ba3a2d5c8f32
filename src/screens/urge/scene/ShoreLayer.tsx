import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { SceneLayer } from './SceneLayer';

const BOUNDS = { x: -140, y: 184, width: 640, height: 72 };

export function ShoreLayer(): ReactNode {
  const { illustration, isDark } = useUnistyles().theme;
  const farColor = isDark ? illustration.indigo : illustration.paleViolet;
  return (
    <SceneLayer bounds={BOUNDS}>
      <Path d="M-136 250Q-30 150 84 250ZM280 250Q370 140 496 250Z" fill={farColor} />
      <Path d="M232 250Q296 184 372 250Z" fill={illustration.violet} />
    </SceneLayer>
  );
}
