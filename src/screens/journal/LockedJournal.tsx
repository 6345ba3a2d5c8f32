import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRuntime } from '@/contexts/RuntimeContext';

import { LockedNotebookIllustration } from './LockedNotebookIllustration';

/** Rendered instead of a journal screen, so that no entry text or dialog stays mounted. */
export function LockedJournal({ header }: { header: ReactNode }): ReactNode {
  const { journalLock } = useRuntime();
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="lock-open-variant"
          label="Unlock journal"
          onPress={() => void journalLock.requestUnlock()}
        />
      }
    >
      <EmptyState
        accent="amber"
        illustration={<LockedNotebookIllustration />}
        title="Your journal is locked"
        message="Open it the same way you unlock your iPhone."
      />
    </Screen>
  );
}
