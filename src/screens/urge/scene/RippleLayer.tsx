import type { ReactNode } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { SCENE_HEIGHT, SCENE_WIDTH } from '@/lib/practice/wavePose';

import { SceneLayer } from './SceneLayer';

/** The water extends this far to each side, to fill a card that is wider than the scaled scene. */
const OVERSCAN = 200;

interface RippleLayerProps {
  seconds: DerivedValue<number>;
  y: number;
  amplitude: number;
  wavelength: number;
  /** The time in which the ripples move right by one `wavelength`. */
  periodSeconds: number;
  color: string;
  hasOutline?: boolean;
}

export function RippleLayer({
  seconds,
  y,
  amplitude,
  wavelength,
  periodSeconds,
  color,
  hasOutline = true,
}: RippleLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: ((seconds.get() / periodSeconds) % 1) * wavelength }],
  }));

  const left = -OVERSCAN - wavelength;
  const top = y - amplitude - 4;
  const bottom = SCENE_HEIGHT + 4;
  const width = SCENE_WIDTH + OVERSCAN - left;
  const firstArc = `q${wavelength / 4} ${-2 * amplitude} ${wavelength / 2} 0`;
  const otherArcs = `t${wavelength / 2} 0`.repeat(Math.ceil((2 * width) / wavelength));
  return (
    <SceneLayer
      bounds={{ x: left, y: top, width, height: bottom - top }}
      animatedStyle={animatedStyle}
    >
      <Path
        d={`M${left} ${y}${firstArc}${otherArcs}V${bottom}H${left}Z`}
        fill={color}
        strokeOpacity={hasOutline ? 1 : 0}
      />
    </SceneLayer>
  );
}
