import type { ReactNode, Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_FONT_SCALES, TYPOGRAPHY, type TextVariant } from '@/constants/tokens';

import { getForegroundColor, type ForegroundColorName } from './getForegroundColor';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColorName;
  isCentered?: boolean;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles.text(variant, color, isCentered), style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ForegroundColorName, isCentered: boolean) => ({
    ...TYPOGRAPHY[variant],
    color: getForegroundColor(theme, color),
    textAlign: isCentered ? 'center' : 'auto',
  }),
}));
