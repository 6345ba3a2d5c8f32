/** Each is both the host of a link and the id of a Home Screen quick action. */
const PRACTICE_IDS = ['stuck', 'urge', 'breathe'] as const;

export type PracticeId = (typeof PRACTICE_IDS)[number];

export function parsePracticeId(text: string): PracticeId | null {
  return PRACTICE_IDS.find((id) => id === text) ?? null;
}

export function buildPracticeUrl(id: PracticeId): string {
  return `ajar://${id}`;
}

/** Users type these links into Shortcuts, so case, spaces and extra slashes are ignored. */
export function parsePracticeUrl(url: string): PracticeId | null {
  const match = /^ajar:\/*([a-z]+)(?:\/|%20)*(?:[?#].*)?$/.exec(url.trim().toLowerCase());
  return parsePracticeId(match?.[1] ?? '');
}
