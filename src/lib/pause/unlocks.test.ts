import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';

import { buildUnlock, START_TIME } from '@test/builders';

import { mergeUnlocks } from './unlocks';

const unlock = buildUnlock({ minutes: 1 });

test('an unlock file without a record is added as active', () => {
  const { state, ...unlockFile } = unlock;

  expect(mergeUnlocks([], [unlockFile], START_TIME)).toEqual([{ ...unlockFile, state }]);
});

test.each([
  [57, 'cancelled'],
  [58, 'expired'],
])('a one-minute Unlock whose file is absent after %i s is %s', (seconds, expectedState) => {
  expect(mergeUnlocks([unlock], [], addSeconds(START_TIME, seconds))).toMatchObject([
    { state: expectedState },
  ]);
});

test.each([
  [13, 1],
  [15, 0],
])('after %i days, %i finished Unlocks remain', (dayCount, expectedCount) => {
  expect(mergeUnlocks([unlock], [], addDays(START_TIME, dayCount))).toHaveLength(expectedCount);
});

test('unchanged Unlocks keep their identity', () => {
  const unlocks = [unlock];

  expect(mergeUnlocks(unlocks, unlocks, START_TIME)).toBe(unlocks);
});
