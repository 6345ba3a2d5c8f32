import type { ReactNode } from 'react';
import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { getProfileDepth, type WavePose } from '@/lib/practice/wavePose';

import { SceneLayer } from './SceneLayer';

const BOUNDS = { x: -300, y: -10, width: 540, height: 190 };

/** Points along the profile that the boat follows, `inset` below the surface. */
function traceProfile(startX: number, endX: number, inset = 0): string {
  const points: string[] = [];
  for (let x = startX; x <= endX; x += 4) {
    points.push(`${x} ${(getProfileDepth(x) + inset).toFixed(1)}`);
  }
  return `M${points.join('L')}`;
}

const LIP_PATH = 'C56 11 92 30 94 58C95 76 82 88 68 86';
const HOLLOW_PATH = 'C74 68 58 56 42 62C20 70 16 104 48 124';
const WAVE_PATH = `${traceProfile(-300, 20)}${LIP_PATH}${HOLLOW_PATH}C84 146 160 146 240 156V180H-300Z`;
const SHADE_PATH = `M68 86${HOLLOW_PATH}C14 118-2 96 4 74C14 36 82 34 68 86Z`;
const FOAM_PATH = `${traceProfile(-80, 20)}${LIP_PATH}C71 76 69 68 62 63Q50 54 56 42Q34 48 28 28Q10 40-4 22Q-18 38-38 24Q-52 40-80 35Z`;
const STREAK_PATH = `${traceProfile(-120, -72, 24)}${traceProfile(-76, -32, 46)}`;

/** The wave, drawn with its crest at the origin. */
export function SwellLayer({ pose }: { pose: DerivedValue<WavePose> }): ReactNode {
  const { illustration } = useUnistyles().theme;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pose.get().crestX }, { translateY: pose.get().crestY }],
  }));

  return (
    <SceneLayer bounds={BOUNDS} animatedStyle={animatedStyle}>
      <G stroke="none">
        <Path d={WAVE_PATH} fill={illustration.cyan} />
        <Path d={SHADE_PATH} fill={illustration.blue} />
        <Path d={FOAM_PATH} fill={illustration.white} />
      </G>
      <Path d={STREAK_PATH} stroke={illustration.white} />
      <Path d={WAVE_PATH} />
      <G fill={illustration.white} strokeWidth={3}>
        <Circle cx={112} cy={72} r={6} />
        <Circle cx={102} cy={96} r={4.5} />
        <Circle cx={110} cy={46} r={4} />
      </G>
    </SceneLayer>
  );
}
