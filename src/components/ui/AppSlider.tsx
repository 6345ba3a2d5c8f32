import Slider, { type SliderProps } from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { MIN_TARGET_SIZE, type AccentName } from '@/constants/tokens';

interface AppSliderProps extends Omit<SliderProps, 'style' | 'ref'> {
  /** The accessibility label. */
  label: string;
  /** The value as VoiceOver reads it. */
  valueText: string;
  accent: AccentName;
}

export function AppSlider({ label, valueText, accent, ...sliderProps }: AppSliderProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      minimumTrackTintColor={theme.accents[accent].borderColor}
      maximumTrackTintColor={theme.colors.outline}
      thumbTintColor={theme.accents[accent].foregroundColor}
      style={{ height: MIN_TARGET_SIZE }}
      {...sliderProps}
    />
  );
}
