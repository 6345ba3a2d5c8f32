import { buildPatternSentences } from './buildPatternSentences';

function buildSentences(overrides) {
  return buildPatternSentences({
    outcomeCounts: { put_down: 0, opened: 0, dismissed: 0 },
    repeatedHopes: [],
    peakWeekday: null,
    urgeTrend: null,
    ...overrides,
  });
}

test('a topic without data has no sentence', () => {
  expect(buildSentences({})).toEqual([]);
});

test('the total includes dismissed pauses', () => {
  const [{ text }] = buildSentences({ outcomeCounts: { put_down: 6, opened: 7, dismissed: 2 } });

  expect(text).toBe('You put the phone down 6 of 15 times.');
});

test.each([
  [25, 0, 'You opened the app 25 times. Both are fine.'],
  [1, 2, 'You opened the app once and left without choosing twice. All are fine.'],
  [0, 3, 'You left without choosing 3 times. Opening the app is just as fine.'],
  [0, 0, 'Opening the app is just as fine.'],
])('describes %i opened and %i dismissed pauses as equally fine', (opened, dismissed, expected) => {
  const [{ detail }] = buildSentences({ outcomeCounts: { put_down: 5, opened, dismissed } });

  expect(detail).toBe(expected);
});

test('quotes each repeated hope', () => {
  const [{ text }] = buildSentences({ repeatedHopes: ['a reply', 'a break'] });

  expect(text).toBe('You were often hoping to find “a reply” or “a break”.');
});

test('names weekday 0 as Sunday', () => {
  const [{ text }] = buildSentences({ peakWeekday: 0 });

  expect(text).toBe('Pauses came up more on Sundays than on other days.');
});
