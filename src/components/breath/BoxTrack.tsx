import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { OVERLAY_STYLE } from '@/components/ui/overlayStyle';
import { BORDER_WIDTHS, type AccentName } from '@/constants/tokens';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { getBoxPosition, type BreathState } from '@/lib/practice/breathState';

export const BOX_RADIUS = 14;

const MARKER_SIZE = 30;
const MARKER_STYLE = {
  position: 'absolute',
  top: (BORDER_WIDTHS.card - MARKER_SIZE) / 2,
  left: (BORDER_WIDTHS.card - MARKER_SIZE) / 2,
  width: MARKER_SIZE,
  height: MARKER_SIZE,
  borderRadius: MARKER_SIZE / 2,
  borderWidth: BORDER_WIDTHS.card,
} as const;

interface BoxTrackProps {
  animatedState: DerivedValue<BreathState>;
  accent: AccentName;
  width: number;
}

/** A square with a marker that travels one side per phase, or fades on it under Reduce Motion. */
export function BoxTrack({ animatedState, accent, width }: BoxTrackProps): ReactNode {
  const { illustration } = useUnistyles().theme;
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const sideLength = width - BORDER_WIDTHS.card;
  const animatedStyle = useAnimatedStyle(() => {
    const { phase, phaseProgress } = animatedState.get();
    const { x, y } = getBoxPosition(phase, isReduceMotionEnabled ? 0.5 : phaseProgress);
    return {
      opacity: isReduceMotionEnabled ? Math.sin(Math.PI * phaseProgress) : 1,
      transform: [{ translateX: x * sideLength }, { translateY: y * sideLength }],
    };
  });

  const colorStyle = { backgroundColor: illustration.yellow, borderColor: illustration.stroke };
  return (
    <>
      <View style={styles.track(accent)} />
      <Animated.View testID="box-marker" style={[MARKER_STYLE, colorStyle, animatedStyle]} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: (accent: AccentName) => ({
    ...OVERLAY_STYLE,
    borderRadius: BOX_RADIUS,
    borderWidth: BORDER_WIDTHS.card,
    borderColor: theme.accents[accent].borderColor,
    backgroundColor: theme.accents[accent].backgroundColor,
  }),
}));
