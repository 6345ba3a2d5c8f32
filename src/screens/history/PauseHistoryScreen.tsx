import type { ReactNode } from 'react';

export function PauseHistoryScreen(): ReactNode {
  return null;
}
