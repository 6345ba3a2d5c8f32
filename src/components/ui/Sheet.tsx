import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import {
  BORDER_WIDTHS,
  DURATIONS_MILLISECONDS,
  SPACING,
  type AccentName,
} from '@/constants/tokens';
import { useModalLayer } from '@/contexts/ModalCountContext';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';

import { OVERLAY_STYLE } from './overlayStyle';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetHandle } from './SheetHandle';

interface SheetProps {
  accent: AccentName;
  /** Called after a swipe down, a tap on the backdrop or VoiceOver's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

const EXIT_ANIMATION = FadeOut.duration(DURATIONS_MILLISECONDS.fast);

// The library's own Reduce Motion mode can leave the sheet closed, so it gets a 1 ms animation.
const REDUCED_MOTION_CONFIG = { duration: 1 };

/** A bottom sheet that is as tall as its content. It is open while mounted. */
export function Sheet({ accent, onDismiss, children }: SheetProps): ReactNode {
  const { theme } = useUnistyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  useModalLayer();

  // The library never calls onClose if the content's height changes during the closing animation.
  function handleAnimate(_fromIndex: number, _toIndex: number, _fromY: number, toY: number): void {
    if (toY >= Math.floor(frame.height)) onDismiss();
  }

  return (
    <Animated.View
      testID="sheet"
      onAccessibilityEscape={onDismiss}
      exiting={EXIT_ANIMATION}
      style={OVERLAY_STYLE}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top}
        onAnimate={handleAnimate}
        onClose={onDismiss}
        overrideReduceMotion={ReduceMotion.Never}
        animationConfigs={isReduceMotionEnabled ? REDUCED_MOTION_CONFIG : undefined}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        backgroundStyle={{
          backgroundColor: theme.colors.background,
          borderColor: theme.accents[accent].borderColor,
          borderTopWidth: BORDER_WIDTHS.card,
          borderTopLeftRadius: 12,
          borderTopRightRadius: 12,
        }}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={styles.content(insets.bottom)}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: (bottomInset: number) => ({
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingBottom: Math.max(bottomInset, SPACING.sm) + SPACING.xs,
  }),
});
