import type { ReactNode } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { CloudShape } from '@/components/illustrations/CloudShape';
import { StarShape } from '@/components/illustrations/StarShape';

import { SceneLayer } from './SceneLayer';

const BACKDROP_BOUNDS = { x: 0, y: 0, width: 342, height: 150 };
const CLOUD_BOUNDS = { x: -140, y: 10, width: 420, height: 140 };
const CLOUD_TRAVEL_DISTANCE = 52;

/** The sun or moon, and clouds that drift as `progress` runs from 0 to 1. */
export function SkyLayers({ progress }: { progress: DerivedValue<number> }): ReactNode {
  const { illustration, isDark } = useUnistyles().theme;
  const cloudStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * CLOUD_TRAVEL_DISTANCE }],
  }));

  return (
    <>
      <SceneLayer bounds={BACKDROP_BOUNDS}>
        {isDark ? (
          <>
            <Path d="M54 26A27 27 0 1 0 76 60A22 22 0 0 1 54 26Z" fill={illustration.yellow} />
            <StarShape x={126} y={22} radius={7} />
            <StarShape x={308} y={108} radius={9} />
            <StarShape x={30} y={134} radius={6} />
          </>
        ) : (
          <>
            <Circle cx={62} cy={52} r={26} fill={illustration.yellow} />
            <Path d="M274 102q8-7 13 2q7-8 14-1M302 120q6-5 10 2q5-7 11-1" strokeWidth={3} />
          </>
        )}
      </SceneLayer>
      <SceneLayer bounds={CLOUD_BOUNDS} animatedStyle={cloudStyle}>
        <CloudShape x={-108} y={132} scale={0.7} />
        <CloudShape x={44} y={88} scale={0.8} />
        <CloudShape x={222} y={66} />
      </SceneLayer>
    </>
  );
}
