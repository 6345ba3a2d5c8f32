import type { Stores } from '@/lib/storage/createStores';
import type { Services } from '@/services/Services';

export const REMINDER_IDENTIFIER = 'wind-down';

export interface ReminderController {
  stop: () => Promise<void>;
}

export function createReminderController(_services: Services, _stores: Stores): ReminderController {
  return { stop: () => Promise.resolve() };
}
