import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { useUnistyles } from 'react-native-unistyles';

import { buildShadowStyle } from '@/components/ui/surfaceStyles';
import { BORDER_WIDTHS, SHADOW_OFFSETS } from '@/constants/tokens';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { getExpansion, type BreathState } from '@/lib/practice/breathState';

const MIN_SCALE = 0.62;
const FILL_COLOR_NAMES = { blue: 'cyan', violet: 'paleViolet', amber: 'yellow' } as const;

export type BreathAccent = keyof typeof FILL_COLOR_NAMES;

interface BreathFillProps {
  animatedState: DerivedValue<BreathState>;
  accent: BreathAccent;
  /** At full expansion. */
  width: number;
  borderRadius: number;
}

/** Grows and shrinks with the breath. Under Reduce Motion its two sizes cross-fade. */
export function BreathFill({
  animatedState,
  accent,
  width,
  borderRadius,
}: BreathFillProps): ReactNode {
  const { accents, illustration } = useUnistyles().theme;
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const animatedStyle = useAnimatedStyle(() => {
    const expansion = getExpansion(animatedState.get());
    return isReduceMotionEnabled
      ? { opacity: expansion, transform: [{ scale: 1 }] }
      : { opacity: 1, transform: [{ scale: MIN_SCALE + (1 - MIN_SCALE) * expansion }] };
  });

  const fillStyle = {
    position: 'absolute',
    width,
    height: width,
    borderRadius,
    borderWidth: BORDER_WIDTHS.card + 1,
    borderColor: illustration.stroke,
    backgroundColor: illustration[FILL_COLOR_NAMES[accent]],
    boxShadow: buildShadowStyle(accents[accent].borderColor, SHADOW_OFFSETS.card).boxShadow,
  } as const;
  return (
    <>
      {isReduceMotionEnabled && (
        <View style={{ ...fillStyle, transform: [{ scale: MIN_SCALE }] }} />
      )}
      <Animated.View testID="breath-fill" style={[fillStyle, animatedStyle]} />
    </>
  );
}
