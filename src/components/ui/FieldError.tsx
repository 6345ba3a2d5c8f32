import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | null }): ReactNode {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <AppText variant="secondary" color="danger">
      {message}
    </AppText>
  );
}
