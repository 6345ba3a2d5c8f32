import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { OVERLAY_STYLE } from '@/components/ui/overlayStyle';
import { getWavePose, SCENE_HEIGHT, SCENE_WIDTH, SEA_LEVEL_Y } from '@/lib/practice/wavePose';

import { BoatLayer } from './BoatLayer';
import { RippleLayer } from './RippleLayer';
import { ShoreLayer } from './ShoreLayer';
import { SkyLayers } from './SkyLayers';
import { SwellLayer } from './SwellLayer';

const FAR_RIPPLES = { amplitude: 3, wavelength: 150, periodSeconds: 14 };
const MIDDLE_RIPPLES = { y: 268, amplitude: 8, wavelength: 114, periodSeconds: 9 };
const NEAR_RIPPLES = { y: 302, amplitude: 9, wavelength: 136, periodSeconds: 7 };

interface WaveSceneProps {
  /** The position in the animation, from 0 to `durationSeconds`. */
  seconds: DerivedValue<number>;
  durationSeconds: number;
}

/** Fills its parent. It shrinks to fit a short one, and its sky extends to fit a tall one. */
export function WaveScene({ seconds, durationSeconds }: WaveSceneProps): ReactNode {
  const { cyan, blue, deepBlue } = useUnistyles().theme.illustration;
  const [height, setHeight] = useState(SCENE_HEIGHT);
  const progress = useDerivedValue(() => seconds.get() / durationSeconds);
  const pose = useDerivedValue(() => getWavePose(progress.get()));

  return (
    <View style={styles.viewport} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View style={styles.scene(Math.min(1, height / SCENE_HEIGHT))}>
        <View style={styles.sky(Math.max(0, height - SCENE_HEIGHT))}>
          <SkyLayers progress={progress} />
        </View>
        <ShoreLayer />
        <BoatLayer pose={pose} seconds={seconds} />
        <RippleLayer seconds={seconds} color={cyan} y={SEA_LEVEL_Y} {...FAR_RIPPLES} />
        <SwellLayer pose={pose} />
        {/* Covers the submerged part of the swell, so that sea and swell share one outline. */}
        <RippleLayer
          seconds={seconds}
          color={cyan}
          y={SEA_LEVEL_Y + 2}
          hasOutline={false}
          {...FAR_RIPPLES}
        />
        <RippleLayer seconds={seconds} color={blue} {...MIDDLE_RIPPLES} />
        <RippleLayer seconds={seconds} color={deepBlue} {...NEAR_RIPPLES} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { ...OVERLAY_STYLE, alignItems: 'center', justifyContent: 'flex-end' },
  scene: (scale: number) => ({
    width: SCENE_WIDTH,
    height: SCENE_HEIGHT,
    transform: [{ translateY: (SCENE_HEIGHT * (1 - scale)) / 2 }, { scale }],
  }),
  sky: (extraHeight: number) => ({ top: -extraHeight }),
});
