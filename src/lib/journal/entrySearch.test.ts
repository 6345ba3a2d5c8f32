import { buildJournalEntry } from '@test/builders';

import { findMatchExcerpt, searchEntries } from './entrySearch';

function isMatch(body: string, query: string) {
  return searchEntries([buildJournalEntry({ body })], query).length === 1;
}

test.each([
  ['CAFE', 'At the café'],
  ['café', 'At the CAFE'],
  ['café', 'At the cafe\u0301'],
  ['strasse', 'Die Straße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ['ΚΟΣ', 'κόσμος'],
  ['שלום', 'שָׁלוֹם'],
  ["don't", 'I don’t know'],
  ['❤️', 'I ❤ tea'],
  ['(a+b', 'Is it (a+b)?'],
  ['  sam   rang ', 'Rang\nSam'],
  [' ', 'Anything'],
])('the query %j matches %j', (query, body) => {
  expect(isMatch(body, query)).toBe(true);
});

test.each([
  ['rang mum', 'Rang Sam'],
  ['.*', 'Rang Sam'],
])('the query %j does not match %j', (query, body) => {
  expect(isMatch(body, query)).toBe(false);
});

test('an excerpt has the matched word as it was written, with the words around it', () => {
  expect(findMatchExcerpt('Later on we sat in the Café,\nquietly.', 'a cafe')).toEqual({
    prefix: '…sat in the ',
    matchedWord: 'Café,',
    suffix: ' quietly.',
  });
});

test('a blank query has no excerpt', () => {
  expect(findMatchExcerpt('Anything', ' ')).toBeNull();
});
