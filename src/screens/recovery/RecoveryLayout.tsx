import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { DoorIllustration } from '@/components/illustrations/DoorIllustration';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { AccentName } from '@/constants/tokens';

interface RecoveryLayoutProps {
  accent: AccentName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A screen for when there is no runtime or navigator, which `Screen` needs. */
export function RecoveryLayout({ children, ...content }: RecoveryLayoutProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets)}>
      <ScrollContent>
        <EmptyState autoFocus illustration={<DoorIllustration isLit={false} />} {...content} />
        {children}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: (insets: EdgeInsets) => ({
    flex: 1,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  }),
});
