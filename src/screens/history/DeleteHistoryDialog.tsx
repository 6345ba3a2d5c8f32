import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { deleteAllHistory } from '@/lib/history/historyDeletion';

export function DeleteHistoryDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { pause, stores } = useRuntime();
  const { hideSnackbar } = useSnackbar();

  function confirmDeletion(): void {
    onClose();
    // A visible Undo could restore a record.
    hideSnackbar();
    pause.discardRequests();
    deleteAllHistory(stores);
  }

  return (
    <ConfirmDialog
      title="Delete all history?"
      message="Every pause and Urge Wave will be removed, and Patterns will start afresh. This can't be undone."
      confirmLabel="Delete history"
      cancelLabel="Keep it"
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}
