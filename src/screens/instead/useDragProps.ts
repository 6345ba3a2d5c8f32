import { useRef } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { moveItem } from '@/lib/instead/insteadItems';
import type { InsteadItem } from '@/lib/storage/schemas';

/** Above the 10 pt at which iOS starts a scroll, so that scrolling and the back swipe still work. */
const ACTIVATION_DISTANCE = 12;

/** A drop is reported when its spring ends, and Reanimated 4 ignores the list's own thresholds. */
const SPRING_CONFIG = { energyThreshold: 1e-4 };

/** The props of `DraggableFlatList` that reorder the Instead List. */
export function useDragProps(): Partial<DraggableFlatListProps<InsteadItem>> {
  const { stores } = useRuntime();
  const { haptics } = useServices();
  const activeIndexRef = useRef<SharedValue<number>>(null);

  return {
    activationDistance: ACTIVATION_DISTANCE,
    animationConfig: SPRING_CONFIG,
    onAnimValInit: ({ activeIndexAnim }) => {
      activeIndexRef.current = activeIndexAnim;
    },
    onDragBegin: () => haptics.playEffect('light'),
    onPlaceholderIndexChange: () => haptics.playEffect('selection'),
    onDragEnd: ({ from, to }) => {
      // The list resets its active index only if the order changes. A stale index would offset
      // the row's next drag by the distance scrolled in between.
      if (from === to) activeIndexRef.current?.set(-1);
      else void stores.insteadItems.update((items) => moveItem(items, from, to));
    },
  };
}
