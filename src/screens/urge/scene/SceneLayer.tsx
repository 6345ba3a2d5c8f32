import type { ReactNode } from 'react';
import type { LayoutRectangle, ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { Illustration } from '@/components/illustrations/Illustration';

interface SceneLayerProps {
  /** The part of the scene that `children` draw in, before any transform. */
  bounds: LayoutRectangle;
  animatedStyle?: AnimatedStyle<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** An SVG that is drawn once and moved as a view, since animating a path redraws it every frame. */
export function SceneLayer({
  bounds,
  animatedStyle,
  testID,
  children,
}: SceneLayerProps): ReactNode {
  const { x, y, width, height } = bounds;
  return (
    <Animated.View
      testID={testID}
      style={[{ position: 'absolute', left: x, top: y, width, height }, animatedStyle]}
    >
      <Illustration viewBox={`${x} ${y} ${width} ${height}`}>{children}</Illustration>
    </Animated.View>
  );
}
