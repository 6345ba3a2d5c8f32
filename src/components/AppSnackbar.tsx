import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';
import type { SnackbarMessage } from '@/contexts/SnackbarContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { IconButton } from './ui/IconButton';
import { buildSurfaceStyle } from './ui/surfaceStyles';

interface AppSnackbarProps extends SnackbarMessage {
  onDismiss: () => void;
}

export function AppSnackbar({
  message,
  action,
  isError = false,
  onDismiss,
}: AppSnackbarProps): ReactNode {
  const { theme } = useUnistyles();
  useAnnouncement(message);
  const accent = isError ? 'danger' : 'blue';

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      onDismiss={onDismiss}
      wrapperStyle={{ position: 'relative', paddingBottom: 0, paddingHorizontal: SPACING.sm }}
      contentStyle={{ marginVertical: SPACING.xxs, marginLeft: SPACING.sm, marginRight: 0 }}
      style={buildSurfaceStyle(theme, accent)}
    >
      <View style={styles.row}>
        <AppText variant="emphasis" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button variant="text" accent={accent} label={action.label} onPress={runAction} />
        )}
        <IconButton icon="close" label="Dismiss message" color={accent} onPress={onDismiss} />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
