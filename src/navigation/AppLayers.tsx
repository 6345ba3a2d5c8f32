import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';
import { StyleSheet } from 'react-native-unistyles';

import { SnackbarHost } from '@/components/SnackbarHost';
import { ModalCountContext } from '@/contexts/ModalCountContext';
import { useIsPauseSheetOpen } from '@/hooks/useIsPauseSheetOpen';
import { PauseSheet } from '@/screens/pause-sheet/PauseSheet';

import { RootNavigator } from './RootNavigator';

/** From back to front: the navigator with its dialogs, the Pause sheet, the snackbar. */
export function AppLayers(): ReactNode {
  const isPauseSheetOpen = useIsPauseSheetOpen();
  const [modalCount, setModalCount] = useState(0);
  return (
    <ModalCountContext value={setModalCount}>
      <View aria-hidden={isPauseSheetOpen} collapsable={false} style={styles.navigator}>
        <Portal.Host>
          <View aria-hidden={modalCount > 0} collapsable={false} style={styles.navigator}>
            <RootNavigator />
          </View>
        </Portal.Host>
      </View>
      <PauseSheet />
      <SnackbarHost position={isPauseSheetOpen ? 'top' : 'bottom'} />
    </ModalCountContext>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
