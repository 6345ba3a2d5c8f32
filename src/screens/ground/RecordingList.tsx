import type { ReactNode } from 'react';

export function RecordingList(): ReactNode {
  return null;
}
