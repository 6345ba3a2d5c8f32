import { formatDay } from './formatDay';

const NOW = new Date('2027-01-08 00:30');

test.each([
  ['2027-01-08 00:00', 'Today'],
  ['2027-01-07 23:59', 'Yesterday'],
  ['2027-01-06 23:59', 'Wednesday 6 January'],
  ['2027-01-09 08:00', 'Saturday 9 January'],
  ['2026-12-31 12:00', 'Thursday 31 December 2026'],
])('formats %s as %s', (localTime, expected) => {
  expect(formatDay(new Date(localTime), NOW)).toBe(expected);
});
