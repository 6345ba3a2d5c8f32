import { MAX_TOKEN_COUNT } from '@/constants/limits';
import { formatCount } from '@/lib/text/formatCount';
import type { PickerResult } from '@/services/ScreenTime';

export function countTokens({ appCount, categoryCount }: PickerResult): number {
  return appCount + categoryCount;
}

export function exceedsTokenLimit({ appCount, categoryCount }: PickerResult): boolean {
  return Math.max(appCount, categoryCount) > MAX_TOKEN_COUNT;
}

/** For example "4 apps", "1 category" or "4 apps and 1 category". */
export function formatSelection({ appCount, categoryCount }: PickerResult): string {
  const apps = formatCount(appCount, 'app');
  const categories = formatCount(categoryCount, 'category', 'categories');
  if (categoryCount === 0) return apps;
  return appCount === 0 ? categories : `${apps} and ${categories}`;
}
