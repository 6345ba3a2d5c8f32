import type { ReactNode } from 'react';

export function UrgeWaveScreen(): ReactNode {
  return null;
}
