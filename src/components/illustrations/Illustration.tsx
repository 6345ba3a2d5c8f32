import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { OVERLAY_STYLE } from '@/components/ui/overlayStyle';

interface IllustrationProps {
  viewBox: string;
  /** Defaults to fitting the whole `viewBox`. Shapes may extend past it to fill the parent. */
  preserveAspectRatio?: string;
  children: ReactNode;
}

/** A decorative SVG that fills its parent and sets the shared stroke. */
export function Illustration({
  viewBox,
  preserveAspectRatio,
  children,
}: IllustrationProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox={viewBox} preserveAspectRatio={preserveAspectRatio}>
        <G
          fill="none"
          stroke={theme.illustration.stroke}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...OVERLAY_STYLE, pointerEvents: 'none' },
});
