import { buildUrgeSession } from '@test/builders';

import { findUrgeTrend } from './findUrgeTrend';

test.each([
  [[0, 4, 9], 'decreases'],
  [[5, 5, 1], 'unchanged'],
  [[6, 10, 1], 'increases'],
  [[1, 1, 5, 9], 'varies'],
  [[1, 1], null],
  [[1, 1, null], null],
])('ratings from 5 to %j give the trend %s', (afterRatings, expected) => {
  const sessions = afterRatings.map((after) => buildUrgeSession({ before: 5, after }));

  expect(findUrgeTrend(sessions)).toBe(expected);
});
