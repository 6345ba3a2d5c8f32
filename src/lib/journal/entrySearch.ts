import type { JournalEntry } from '@/lib/storage/schemas';

/** Combining accents, Hebrew and Arabic vowel points, and the emoji variation selector. */
const IGNORED_MARK_PATTERN = /[\uFE0F\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;

/** Letters that Unicode does not decompose, and the quotes that Smart Punctuation types. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
// One character class, because Hermes tries each branch of an alternation at every index.
const REPLACED_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

const EXCERPT_WORDS_BEFORE = 3;
const EXCERPT_WORDS_AFTER = 20;

/** Entries are immutable, so each body is normalized once instead of on every keystroke. */
const normalizedBodyCache = new WeakMap<JournalEntry, string>();

interface MatchExcerpt {
  prefix: string;
  matchedWord: string;
  suffix: string;
}

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '')
    .replace(REPLACED_PATTERN, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}

function getNormalizedBody(entry: JournalEntry): string {
  const normalizedBody = normalizedBodyCache.get(entry) ?? normalizeSearchText(entry.body);
  normalizedBodyCache.set(entry, normalizedBody);
  return normalizedBody;
}

function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}

/** Returns the entries that contain every word of `query`, ignoring case and accents. */
export function searchEntries(entries: JournalEntry[], query: string): JournalEntry[] {
  const terms = splitWords(normalizeSearchText(query));
  if (terms.length === 0) return entries;
  return entries.filter((entry) => terms.every((term) => getNormalizedBody(entry).includes(term)));
}

/** Returns the words around the first match of the longest word of `query`, or null. */
export function findMatchExcerpt(body: string, query: string): MatchExcerpt | null {
  const terms = splitWords(normalizeSearchText(query));
  const [longestTerm] = terms.sort((first, second) => second.length - first.length);
  if (longestTerm === undefined) return null;

  const words = splitWords(body);
  const matchIndex = words.findIndex((word) => normalizeSearchText(word).includes(longestTerm));
  const matchedWord = words[matchIndex];
  if (matchedWord === undefined) return null;

  const startIndex = Math.max(matchIndex - EXCERPT_WORDS_BEFORE, 0);
  const wordsBefore = words.slice(startIndex, matchIndex);
  const wordsAfter = words.slice(matchIndex + 1, matchIndex + 1 + EXCERPT_WORDS_AFTER);
  return {
    prefix: (startIndex > 0 ? '…' : '') + wordsBefore.map((word) => `${word} `).join(''),
    matchedWord,
    suffix: wordsAfter.map((word) => ` ${word}`).join(''),
  };
}
