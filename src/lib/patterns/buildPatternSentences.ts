import type { OutcomeCounts, Patterns } from './findPatterns';
import type { UrgeTrend } from './findUrgeTrend';

interface PatternSentence {
  topic: 'outcomes' | 'hopes' | 'weekday' | 'urge';
  text: string;
  detail?: string;
}

export type PatternTopic = PatternSentence['topic'];

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const URGE_TEXTS: Record<UrgeTrend, string> = {
  decreases: 'During an Urge Wave, the urge tends to ease.',
  unchanged: 'During an Urge Wave, the urge tends to stay the same.',
  increases: 'During an Urge Wave, the urge tends to rise.',
  varies: "During an Urge Wave, the urge doesn't always do the same thing.",
};

function formatFrequency(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${count} times`;
}

function describeOtherOutcomes({ opened, dismissed }: OutcomeCounts): string {
  const openedText = `opened the app ${formatFrequency(opened)}`;
  const dismissedText = `left without choosing ${formatFrequency(dismissed)}`;
  if (opened > 0 && dismissed > 0) return `You ${openedText} and ${dismissedText}. All are fine.`;
  if (opened > 0) return `You ${openedText}. Both are fine.`;
  if (dismissed > 0) return `You ${dismissedText}. Opening the app is just as fine.`;
  return 'Opening the app is just as fine.';
}

function describeOutcomes(counts: OutcomeCounts): PatternSentence | null {
  const pauseCount = counts.opened + counts.put_down + counts.dismissed;
  if (pauseCount === 0) return null;
  return {
    topic: 'outcomes',
    text: `You put the phone down ${counts.put_down} of ${pauseCount} times.`,
    detail: describeOtherOutcomes(counts),
  };
}

function describeHopes(hopes: readonly string[]): PatternSentence | null {
  if (hopes.length === 0) return null;
  const quotedHopes = hopes.map((hope) => `“${hope}”`).join(' or ');
  return { topic: 'hopes', text: `You were often hoping to find ${quotedHopes}.` };
}

function describeWeekday(weekday: number | null): PatternSentence | null {
  const weekdayName = weekday === null ? undefined : WEEKDAY_NAMES[weekday];
  if (weekdayName === undefined) return null;
  return { topic: 'weekday', text: `Pauses came up more on ${weekdayName}s than on other days.` };
}

function describeUrgeTrend(trend: UrgeTrend | null): PatternSentence | null {
  if (trend === null) return null;
  return {
    topic: 'urge',
    text: URGE_TEXTS[trend],
    detail: 'It can rise, stay or fade. Each is fine.',
  };
}

/** The sentences below the chart. A topic without supporting data has none. */
export function buildPatternSentences(patterns: Patterns): PatternSentence[] {
  return [
    describeOutcomes(patterns.outcomeCounts),
    describeHopes(patterns.repeatedHopes),
    describeWeekday(patterns.peakWeekday),
    describeUrgeTrend(patterns.urgeTrend),
  ].filter((sentence) => sentence !== null);
}
