import type { ReactNode } from 'react';

export function JournalLockRow(): ReactNode {
  return null;
}
