import type { ReactNode } from 'react';

export function StuckScreen(): ReactNode {
  return null;
}
