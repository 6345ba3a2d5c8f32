import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { MIN_TARGET_SIZE, type AccentName } from '@/constants/tokens';

interface AppSliderProps extends Omit<SliderProps, 'style' | 'ref'> {
  /** The accessibility label. */
  label: string;
  /** The value as VoiceOver reads it. */
  valueText: string;
  accent: AccentName;
  /** Called for VoiceOver's swipe up (1) and down (-1). */
  onAdjust: (direction: 1 | -1) => void;
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function AppSlider({
  label,
  valueText,
  accent,
  onAdjust,
  ...sliderProps
}: AppSliderProps): ReactNode {
  const { theme } = useUnistyles();
  // The library's native view does not forward VoiceOver's adjustments to its UISlider.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
    >
      <View aria-hidden>
        <Slider
          testID="native-slider"
          tapToSeek
          minimumTrackTintColor={theme.accents[accent].borderColor}
          maximumTrackTintColor={theme.colors.outline}
          thumbTintColor={theme.accents[accent].foregroundColor}
          style={{ height: MIN_TARGET_SIZE }}
          {...sliderProps}
        />
      </View>
    </View>
  );
}
