import type { PauseEvent } from '@/lib/storage/schemas';
import { normalizeSingleLine } from '@/lib/text/normalizeSingleLine';

const MIN_REPEAT_COUNT = 2;
const MAX_HOPE_COUNT = 2;

/**
 * Returns the most frequent repeated `hope` values, compared without case, whitespace or final
 * punctuation. Each is spelled as in its last event.
 */
export function findRepeatedHopes(events: readonly PauseEvent[]): string[] {
  const hopesByKey = new Map<string, { text: string; count: number }>();
  for (const { hope } of events) {
    const text = normalizeSingleLine(hope ?? '').replace(/[\s.,!?…]+$/, '');
    const key = text.replaceAll(' ', '').toLowerCase();
    if (key !== '') hopesByKey.set(key, { text, count: (hopesByKey.get(key)?.count ?? 0) + 1 });
  }
  return [...hopesByKey.values()]
    .filter(({ count }) => count >= MIN_REPEAT_COUNT)
    .sort((first, second) => second.count - first.count)
    .slice(0, MAX_HOPE_COUNT)
    .map(({ text }) => text);
}
