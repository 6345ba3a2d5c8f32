import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useStore } from '@/hooks/useStore';
import type { StoreName } from '@/lib/storage/storeDefinitions';

import { StoreErrorNotice } from './StoreErrorNotice';

/** The loading or error state of a store. Renders nothing once the store is ready. */
export function StoreFallback({ storeName }: { storeName: StoreName }): ReactNode {
  const { theme } = useUnistyles();
  const { status } = useStore(storeName);

  if (status === 'ready') return null;
  if (status === 'error') return <StoreErrorNotice storeName={storeName} />;
  return (
    <View style={styles.loading}>
      <ActivityIndicator aria-label="Loading" size="large" color={theme.colors.mutedText} />
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { flexGrow: 1, justifyContent: 'center' },
});
