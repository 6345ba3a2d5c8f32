import type { ReactNode } from 'react';

export function ShortcutsScreen(): ReactNode {
  return null;
}
