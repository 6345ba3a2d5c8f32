import type { ReactNode } from 'react';

export function InsteadListScreen(): ReactNode {
  return null;
}
