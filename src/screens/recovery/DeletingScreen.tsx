import type { ReactNode } from 'react';

import { RecoveryLayout } from './RecoveryLayout';

export function DeletingScreen(): ReactNode {
  return <RecoveryLayout accent="blue" title="Deleting your data" message="This takes a moment." />;
}
