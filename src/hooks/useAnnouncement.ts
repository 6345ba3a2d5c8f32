import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';

/** Announces `message` to VoiceOver on mount and whenever it changes. */
export function useAnnouncement(message: string | null): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message !== null) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
