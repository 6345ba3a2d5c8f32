import type { ReactNode } from 'react';

export function GroundScreen(): ReactNode {
  return null;
}
