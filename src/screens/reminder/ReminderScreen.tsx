import type { ReactNode } from 'react';

export function ReminderScreen(): ReactNode {
  return null;
}
