import type { Stores } from '@/lib/storage/createStores';
import type { Services } from '@/services/Services';

export interface JournalLock {
  stop: () => void;
}

export function createJournalLock(_services: Services, _stores: Stores): JournalLock {
  return { stop: () => undefined };
}
