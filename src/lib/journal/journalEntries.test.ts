import { getFirstLine } from './journalEntries';

test.each([
  ['\n \n  First  \nSecond', 'First'],
  ['First\r\nSecond', 'First'],
  ['First\u2028Second', 'First'],
  [' \n', ''],
])('the first line of %j is %j', (body, expectedLine) => {
  expect(getFirstLine(body)).toBe(expectedLine);
});

test('a long first line is shortened without splitting a surrogate pair', () => {
  expect(getFirstLine(`a${'🌿'.repeat(500)}`)).toBe(`a${'🌿'.repeat(159)}`);
});
