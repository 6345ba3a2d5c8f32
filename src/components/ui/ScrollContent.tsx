import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/tokens';

/** Also the `contentContainerStyle` of virtualized lists. */
export const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingTop: SPACING.xs,
  paddingHorizontal: SPACING.screen,
  paddingBottom: SPACING.md,
};

export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCROLL_CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}
