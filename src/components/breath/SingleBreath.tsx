import type { ReactNode } from 'react';

export function SingleBreath(): ReactNode {
  return null;
}
