import fc from 'fast-check';

import { findPeakWindow, isPeakHour } from './peakWindow';

const HOURS = [...Array(24).keys()];

function countEvents(eventHours, hour) {
  return eventHours.filter((eventHour) => eventHour === hour).length;
}

function findWindow(eventHours) {
  return findPeakWindow(HOURS.map((hour) => countEvents(eventHours, hour)));
}

function keepMaxima(candidates, getValue) {
  const maxValue = Math.max(...candidates.map(getValue));
  return candidates.filter((candidate) => getValue(candidate) === maxValue);
}

function findStartHourByBruteForce(eventHours) {
  const peakStartHours = keepMaxima(
    HOURS,
    (startHour) => eventHours.filter((hour) => (hour - startHour + 24) % 24 < 2).length,
  );
  return Math.min(...keepMaxima(peakStartHours, (startHour) => countEvents(eventHours, startHour)));
}

test.each([
  ['compares span counts, not single-hour counts', [8, 8, 8, 21, 21, 22, 22], 21, 23],
  ['starts at the hour that holds every event', [21, 21, 21, 21, 21], 21, 23],
  ['crosses midnight', [23, 23, 0, 0, 12, 12, 12], 23, 1],
  ['ends at midnight', [22, 22, 23], 22, 0],
  ['breaks a tie by the count of the first hour', [8, 9, 9, 20, 20, 21], 20, 22],
  ['breaks a remaining tie by the earlier hour', [20, 21, 8, 9], 8, 10],
])('%s', (_title, eventHours, startHour, endHour) => {
  expect(findWindow(eventHours)).toEqual({ startHour, endHour });
});

test('agrees with a brute-force search', () => {
  const eventHoursArbitrary = fc.array(fc.nat(23), { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(eventHoursArbitrary, (eventHours) => {
      expect(findWindow(eventHours).startHour).toBe(findStartHourByBruteForce(eventHours));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a window across midnight contains the last and the first hour', () => {
  const peakWindow = { startHour: 23, endHour: 1 };

  expect(HOURS.filter((hour) => isPeakHour(peakWindow, hour))).toEqual([0, 23]);
});
