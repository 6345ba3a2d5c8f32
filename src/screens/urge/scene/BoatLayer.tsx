import type { ReactNode } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import type { WavePose } from '@/lib/practice/wavePose';

import { SceneLayer } from './SceneLayer';

// Centred on the waterline, because a view rotates about its centre.
const BOUNDS = { x: -44, y: -88, width: 88, height: 176 };
const ROCKING_PERIOD_SECONDS = 5;
const ROCKING_RADIANS = 0.07;

interface BoatLayerProps {
  pose: DerivedValue<WavePose>;
  seconds: DerivedValue<number>;
}

export function BoatLayer({ pose, seconds }: BoatLayerProps): ReactNode {
  const { illustration } = useUnistyles().theme;
  const animatedStyle = useAnimatedStyle(() => {
    const { boatX, boatY, boatRadians } = pose.get();
    const oscillation = Math.sin((2 * Math.PI * seconds.get()) / ROCKING_PERIOD_SECONDS);
    const radians = (boatRadians + ROCKING_RADIANS * oscillation).toFixed(4);
    return {
      transform: [{ translateX: boatX }, { translateY: boatY }, { rotate: `${radians}rad` }],
    };
  });

  return (
    <SceneLayer testID="boat" bounds={BOUNDS} animatedStyle={animatedStyle}>
      <Path d="M2-82L-16-77L2-71" fill={illustration.yellow} strokeWidth={3} />
      <Path d="M2-68Q-22-52-30-24H2Z" fill={illustration.white} />
      <Path d="M9-58Q26-44 31-24H9Z" fill={illustration.violet} />
      <Path d="M2-82V-16" />
      <Path d="M-36-16H38Q32 4 18 10H-22Q-34 2-36-16Z" fill={illustration.yellow} />
    </SceneLayer>
  );
}
