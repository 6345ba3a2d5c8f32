import { buildPauseEvent } from '@test/builders';

import { findRepeatedHopes } from './findRepeatedHopes';

test.each([
  ['omits an answer given once', ['news', 'a reply', 'a reply'], ['a reply']],
  ['ignores case', ['A BREAK', 'a break'], ['a break']],
  ['ignores spaces', ['abreak', ' a  break '], ['a break']],
  ['ignores final punctuation', ['a break', 'A break.'], ['A break']],
  ['omits missing and blank answers', [null, null, ' ', ' '], []],
  ['returns the two most frequent', ['a', 'a', 'b', 'b', 'b', 'c', 'c', 'c', 'c'], ['c', 'b']],
  [
    'keeps emoji, markup and right-to-left text',
    ['<b>שלום</b> 🍵', '<b>שלום</b> 🍵'],
    ['<b>שלום</b> 🍵'],
  ],
])('%s', (_title, hopes, expected) => {
  expect(findRepeatedHopes(hopes.map((hope) => buildPauseEvent({ hope })))).toEqual(expected);
});
