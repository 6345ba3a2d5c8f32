import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { BORDER_WIDTHS, RADII, SPACING } from '@/constants/tokens';
import { useModalLayer } from '@/contexts/ModalCountContext';

import { AppText } from './AppText';
import { Button } from './Button';
import { Heading } from './Heading';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirms a destructive action. It is visible while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { theme } = useUnistyles();
  const navigation = useNavigation();
  const frame = useSafeAreaFrame();
  useModalLayer();
  // A link can open another screen while the dialog is visible.
  useEffect(() => navigation.addListener('blur', onCancel), [navigation, onCancel]);

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onCancel}
        style={{
          // On iOS, Paper resolves a percentage against the dialog's own height.
          maxHeight: frame.height * 0.85,
          backgroundColor: theme.colors.surface,
          borderColor: theme.accents.danger.borderColor,
          borderWidth: BORDER_WIDTHS.card,
          borderRadius: RADII.card,
        }}
      >
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.content}>
            <Heading autoFocus>{title}</Heading>
            <AppText color="mutedText" style={styles.message}>
              {message}
            </AppText>
            <Button variant="outline" accent="danger" label={confirmLabel} onPress={onConfirm} />
            <Button variant="text" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.sm },
  message: { marginBottom: SPACING.xs },
});
