import type { JournalEntry } from '@/lib/storage/schemas';
import { compareNewestFirst } from '@/lib/time/compareNewestFirst';

// The length limit keeps a row from laying out, and VoiceOver from reading, a whole paragraph.
const FIRST_LINE_PATTERN = /\S.{0,159}/u;

/** Returns the start of the first non-blank line of `body`. */
export function getFirstLine(body: string): string {
  return FIRST_LINE_PATTERN.exec(body)?.[0].trimEnd() ?? '';
}

export function sortEntriesNewestFirst(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort((first, second) =>
    compareNewestFirst(first.createdAt, second.createdAt),
  );
}

/** Replaces the entry with the same `id`, or appends `entry` if there is none. */
export function upsertEntry(entries: readonly JournalEntry[], entry: JournalEntry): JournalEntry[] {
  if (!entries.some(({ id }) => id === entry.id)) return [...entries, entry];
  return entries.map((storedEntry) => (storedEntry.id === entry.id ? entry : storedEntry));
}
