import { formatClockTime, parseClockTime } from './clockTime';

test.each([
  ['00:00', '12:00\u00A0AM'],
  ['09:05', '9:05\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:59', '11:59\u00A0PM'],
])('%s is %s on a 12-hour clock', (text, expectedText) => {
  expect(formatClockTime(parseClockTime(text), false)).toBe(expectedText);
});

test('a Date is formatted in local time', () => {
  expect(formatClockTime(new Date(2027, 0, 8, 7, 5), true)).toBe('07:05');
});
