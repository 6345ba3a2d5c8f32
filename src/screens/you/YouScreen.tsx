import type { ReactNode } from 'react';

export function YouScreen(): ReactNode {
  return null;
}
