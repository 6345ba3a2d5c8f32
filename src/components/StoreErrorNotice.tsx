import { useState, type ReactNode } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import { useObservable } from '@/hooks/useObservable';
import type { StoreState } from '@/lib/storage/createPersistentStore';
import type { StoreName } from '@/lib/storage/storeDefinitions';

import { ConfirmDialog } from './ui/ConfirmDialog';
import { Notice } from './ui/Notice';

const STORE_TEXTS: Record<StoreName, { subject: string; resetEffect: string }> = {
  settings: {
    subject: 'your settings',
    resetEffect:
      'Pausing and the reminder will be off, and the journal lock on, until you change them.',
  },
  appSelection: { subject: 'your chosen apps', resetEffect: "You'll choose your apps again." },
  unlocks: { subject: 'your app timers', resetEffect: 'Any app that is open now stays open.' },
  pauseEvents: {
    subject: 'your pause history',
    resetEffect: 'Your earlier pauses will be removed.',
  },
  urgeSessions: {
    subject: 'your Urge Waves',
    resetEffect: 'Your earlier Urge Waves will be removed.',
  },
  journalEntries: { subject: 'your journal', resetEffect: 'Every entry will be removed.' },
  insteadItems: { subject: 'your Instead List', resetEffect: 'Every item will be removed.' },
};

/** A retry and a confirmed reset if the store is unreadable. It does not load the store. */
export function StoreErrorNotice({ storeName }: { storeName: StoreName }): ReactNode {
  const store = useRuntime().stores[storeName];
  const { status } = useObservable<StoreState<unknown>>(store);
  const { showSnackbar } = useSnackbar();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const { subject, resetEffect } = STORE_TEXTS[storeName];

  async function retryLoad(): Promise<void> {
    await store.load();
    if (store.getValue().status === 'error')
      showSnackbar({ message: `Still couldn't open ${subject}.` });
  }

  function resetStore(): void {
    setIsConfirmingReset(false);
    void store.reset();
  }

  if (status !== 'error') return null;
  return (
    <>
      <Notice
        accent="danger"
        title={`Couldn't open ${subject}`}
        message="Nothing has been changed or removed. Restarting your iPhone or updating Ajar may help."
        actions={[
          { label: 'Try again', onPress: () => void retryLoad() },
          { label: 'Reset', onPress: () => setIsConfirmingReset(true) },
        ]}
      />
      {isConfirmingReset && (
        <ConfirmDialog
          title={`Reset ${subject}?`}
          message={`${resetEffect} This can't be undone.`}
          confirmLabel={`Reset ${subject}`}
          cancelLabel="Not now"
          onConfirm={resetStore}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
    </>
  );
}
