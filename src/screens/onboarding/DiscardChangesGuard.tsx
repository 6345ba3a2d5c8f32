import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the Back button or the back swipe discards a selection. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setPreventedAction(action);
    else navigation.dispatch(action);
  });

  if (!preventedAction) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message="Your pauses will stay as they were."
      confirmLabel="Leave"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(preventedAction)}
      onCancel={() => setPreventedAction(null)}
    />
  );
}
