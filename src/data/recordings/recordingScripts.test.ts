import { RECORDINGS } from './recordings';
import { RECORDING_SCRIPTS } from './recordingScripts';

const MINIMUM_WORD_COUNTS = { 'deep-rest': 1400, 'sleep-meditation': 750, 'easing-anxiety': 550 };

function countWords(segments) {
  return segments.flatMap(({ text }) => text.split(' ')).length;
}

/** `spanSeconds` runs to the next start, so it is an upper bound of the gap after the sentence. */
function getSegments({ id, durationSec }) {
  return RECORDING_SCRIPTS[id]
    .flatMap((section) => section.segments)
    .map(([startSeconds, text], index, segments) => ({
      text,
      startSeconds,
      spanSeconds: (segments[index + 1]?.[0] ?? durationSec) - startSeconds,
    }));
}

describe.each(Object.values(RECORDINGS))('$title', (recording) => {
  const segments = getSegments(recording);
  const fullText = segments.map(({ text }) => text).join(' ');

  test('reaches its minimum word count', () => {
    expect(countWords(segments)).toBeGreaterThanOrEqual(MINIMUM_WORD_COUNTS[recording.id]);
  });

  test('starts its sentences in order, before the end', () => {
    expect(segments.filter(({ spanSeconds }) => spanSeconds <= 0)).toEqual([]);
  });

  test('has no gap over 60 s', () => {
    expect(segments.filter(({ spanSeconds }) => spanSeconds > 60)).toEqual([]);
  });

  test('announces every gap over 25 s', () => {
    const segmentsBeforeGaps = segments.filter(({ spanSeconds }) => spanSeconds > 25);

    expect(segmentsBeforeGaps.filter(({ text }) => !text.includes('quiet'))).toEqual([]);
  });

  test('repeats no sentence', () => {
    expect(new Set(segments.map(({ text }) => text)).size).toBe(segments.length);
  });

  test.each([
    ['moving', /you can move|you can turn over|move whenever/i],
    ['open eyes', /keep (them|your eyes) open/i],
    ['skipping', /skip any/i],
    ['stopping', /stop (whenever|at any time)/i],
  ])('gives permission for %s', (_action, pattern) => {
    expect(fullText).toMatch(pattern);
  });

  test('contains no excluded wording', () => {
    expect(fullText).not.toMatch(/[!%]|streak|score|wasted|addicted|failed|\bsafe\b|counsellor/i);
  });
});

test('each quarter of the sleep meditation has fewer words than the one before', () => {
  const recording = RECORDINGS['sleep-meditation'];
  const [first, second, third, fourth] = [0, 1, 2, 3].map((quarterIndex) =>
    countWords(
      getSegments(recording).filter(
        ({ startSeconds }) =>
          Math.floor((4 * startSeconds) / recording.durationSec) === quarterIndex,
      ),
    ),
  );

  expect(second).toBeLessThan(first);
  expect(third).toBeLessThan(second);
  expect(fourth).toBeLessThan(third);
});
