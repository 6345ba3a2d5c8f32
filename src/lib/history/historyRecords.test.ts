import fc from 'fast-check';

import { buildPauseEvent, buildUrgeSession, convertToStoredTime, START_TIME } from '@test/builders';

import { selectNewestRecords, startsNewDay } from './historyRecords';

function getTimeAtMinute(minute) {
  return new Date(START_TIME.getTime() + minute * 60_000).toISOString();
}

test('equals the start of a full sort, whatever the stored order', () => {
  const timesArbitrary = fc.array(fc.nat(50).map(getTimeAtMinute), { maxLength: 30, size: 'max' });
  const limitArbitrary = fc.integer({ min: 1, max: 40 });
  fc.assert(
    fc.property(
      timesArbitrary,
      timesArbitrary,
      limitArbitrary,
      (eventTimes, sessionTimes, limit) => {
        const events = eventTimes.map((at) => buildPauseEvent({ at }));
        const sessions = sessionTimes.map((at) => buildUrgeSession({ at }));
        const expected = [...events, ...sessions]
          .sort((first, second) => Date.parse(second.at) - Date.parse(first.at))
          .slice(0, limit);

        expect(selectNewestRecords(events, sessions, limit)).toEqual(expected);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('reads each of 70,000 events about once', () => {
  let readCount = 0;
  const events = Array.from({ length: 70_000 }, (_, index) => ({
    get at() {
      readCount += 1;
      return getTimeAtMinute(index);
    },
  }));

  selectNewestRecords(events, [], 100);

  expect(readCount).toBeLessThan(72_000);
});

test.each([
  ['2027-01-07 23:59', '2027-01-08 00:00', true],
  ['2027-01-08 00:00', '2027-01-08 23:59', false],
])('%s after %s starts a new local day: %s', (time, previousTime, expected) => {
  const record = buildPauseEvent({ at: convertToStoredTime(time) });
  const previousRecord = buildPauseEvent({ at: convertToStoredTime(previousTime) });

  expect(startsNewDay(record, previousRecord)).toBe(expected);
});
