import type { ReactNode } from 'react';

export function GroundingScreen(): ReactNode {
  return null;
}
