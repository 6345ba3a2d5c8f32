import { formatSpokenDuration } from './formatSpokenDuration';

test.each([
  [0, '0\u00A0seconds'],
  [61, '1\u00A0minute 1\u00A0second'],
  [269, '4\u00A0minutes 29\u00A0seconds'],
  [540, '9\u00A0minutes'],
])('formats %i s as "%s"', (totalSeconds, expectedText) => {
  expect(formatSpokenDuration(totalSeconds)).toBe(expectedText);
});
