import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import {
  BORDER_WIDTHS,
  MAX_FONT_SCALES,
  RADII,
  SPACING,
  TYPOGRAPHY,
  type AccentName,
} from '@/constants/tokens';
import { useLengthLimit } from '@/hooks/useLengthLimit';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  /** The accessibility label. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A change that exceeds this many characters is rejected with a message. */
  lengthLimit?: number;
  errorMessage?: string | null;
  /** Without an accent the field is neutral. */
  accent?: AccentName;
  icon?: IconName;
  /** Required inside a `Sheet`, so that the sheet moves above the keyboard. */
  isInSheet?: boolean;
}

// A plain object, because BottomSheetTextInput drops Unistyles styles. It has no lineHeight,
// which misaligns single-line input on iOS.
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  paddingHorizontal: SPACING.sm,
  paddingVertical: SPACING.xs,
  fontFamily: TYPOGRAPHY.body.fontFamily,
  fontSize: TYPOGRAPHY.body.fontSize,
};

export function TextField({
  label,
  value,
  onChangeText,
  lengthLimit = Infinity,
  errorMessage = null,
  accent,
  icon,
  isInSheet = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { theme } = useUnistyles();
  const { handleChangeText, limitMessage } = useLengthLimit(value, onChangeText, lengthLimit);
  const message = limitMessage ?? errorMessage;
  const Input = isInSheet ? BottomSheetTextInput : TextInput;

  return (
    <View style={styles.field}>
      <View style={styles.border(message === null ? accent : 'danger')}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="mutedText" />
          </View>
        )}
        <Input
          accessibilityLabel={label}
          value={value}
          onChangeText={handleChangeText}
          returnKeyType="done"
          maxFontSizeMultiplier={MAX_FONT_SCALES.body}
          placeholderTextColor={theme.colors.mutedText}
          style={{ ...INPUT_STYLE, color: theme.colors.text }}
          {...inputProps}
        />
      </View>
      <FieldError message={message} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: SPACING.xxs },
  border: (accent?: AccentName) => ({
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTHS.row,
    borderRadius: RADII.control,
    borderColor: accent ? theme.accents[accent].borderColor : theme.colors.outline,
    backgroundColor: theme.colors.surface,
  }),
  icon: { paddingLeft: SPACING.sm },
}));
