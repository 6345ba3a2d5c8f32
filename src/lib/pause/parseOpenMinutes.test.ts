import { parseOpenMinutes } from './parseOpenMinutes';

test.each([
  ['1', 1],
  ['60', 60],
  [' 07\n', 7],
  ['٤٢', 42],
  ['۱۵', 15],
  ['२०', 20],
  ['３０', 30],
])('%j is %i minutes', (text, expectedMinutes) => {
  expect(parseOpenMinutes(text)).toBe(expectedMinutes);
});

test.each(['', '0', '61', '-5', '1.5', '1e1', 'ten'])('%j is invalid', (text) => {
  expect(parseOpenMinutes(text)).toBeNull();
});
