import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

export function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: theme.colors.backdrop }]}
    />
  );
}
