import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useObservable } from '@/hooks/useObservable';

import { AppSnackbar } from './AppSnackbar';
import { OVERLAY_STYLE } from './ui/overlayStyle';

const MESSAGE_DURATION_MILLISECONDS = 8000;

/** The app's single snackbar. A message hides the save error until it times out or is dismissed. */
export function SnackbarHost({ position }: { position: 'top' | 'bottom' }): ReactNode {
  const { clock } = useServices();
  const { saveStatus } = useRuntime();
  const snackbar = useSnackbar();
  const insets = useSafeAreaInsets();
  const message = useObservable(snackbar.message);
  const bottomOffset = useObservable(snackbar.bottomOffset);
  const isSaveErrorVisible = useObservable(saveStatus.isErrorVisible);

  useEffect(() => {
    if (message) return clock.scheduleTimeout(snackbar.hideSnackbar, MESSAGE_DURATION_MILLISECONDS);
  }, [clock, message, snackbar]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.min(insets.bottom, bottomOffset)}
      pointerEvents="box-none"
      style={{ ...OVERLAY_STYLE, justifyContent: position === 'top' ? 'flex-start' : 'flex-end' }}
    >
      <View style={{ marginTop: insets.top, marginBottom: bottomOffset }}>
        {message && <AppSnackbar {...message} onDismiss={snackbar.hideSnackbar} />}
        {!message && isSaveErrorVisible && (
          <AppSnackbar
            isError
            message="Couldn't save. Try again."
            action={{ label: 'Retry', onPress: saveStatus.retryWrites }}
            onDismiss={saveStatus.dismissError}
          />
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
