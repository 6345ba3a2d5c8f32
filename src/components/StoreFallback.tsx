import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useStore } from '@/hooks/useStore';
import type { StoreName } from '@/lib/storage/storeDefinitions';

import { UmbrellaIllustration } from './illustrations/UmbrellaIllustration';
import { StoreErrorNotice } from './StoreErrorNotice';
import { IllustrationCard } from './ui/IllustrationCard';

/** A screen's loading or error state. Renders nothing once the store is ready. */
export function StoreFallback({ storeName }: { storeName: StoreName }): ReactNode {
  const { theme } = useUnistyles();
  const isLargeText = useIsLargeText();
  const { status } = useStore(storeName);

  if (status === 'ready') return null;
  if (status === 'error') {
    return (
      <View style={styles.container}>
        {!isLargeText && (
          <IllustrationCard accent="blue" minHeight={150} maxHeight={208}>
            <UmbrellaIllustration />
          </IllustrationCard>
        )}
        <StoreErrorNotice storeName={storeName} />
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={theme.colors.mutedText} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
});
