import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const { theme } = useUnistyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // While the keyboard is visible, a tap hides it and leaves the sheet at index 0.
      pressBehavior={isKeyboardVisible ? 0 : 'close'}
      onPress={() => Keyboard.dismiss()}
      style={[style, { backgroundColor: theme.colors.backdrop }]}
    />
  );
}
