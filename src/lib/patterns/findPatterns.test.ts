import { millisecondsInDay } from 'date-fns/constants';

import { buildPauseEvent, buildPauseEvents, buildUrgeSession, START_TIME } from '@test/builders';

import { findPatterns } from './findPatterns';

const PERIOD_MILLISECONDS = 14 * millisecondsInDay;

function getEarlierTime(milliseconds, now = START_TIME) {
  return new Date(now.getTime() - milliseconds).toISOString();
}

const OLD_EVENT = buildPauseEvent({ at: getEarlierTime(PERIOD_MILLISECONDS + 1) });

function summarizeEvents(events) {
  return findPatterns(events, [], START_TIME);
}

test('four events are below the threshold', () => {
  expect(summarizeEvents(buildPauseEvents(4))).toBeNull();
});

test('events of both kinds count towards the threshold and the chart', () => {
  const events = [...buildPauseEvents(2), ...buildPauseEvents(3, { kind: 'stuck' })];

  expect(summarizeEvents(events).hourCounts[21]).toBe(5);
});

test('includes an event exactly 14 × 24 h old', () => {
  const events = buildPauseEvents(5, { at: getEarlierTime(PERIOD_MILLISECONDS) });

  expect(summarizeEvents(events)).not.toBeNull();
});

test('excludes an event 1 ms older than the period', () => {
  expect(summarizeEvents([OLD_EVENT, ...buildPauseEvents(4)])).toBeNull();
});

test('excludes events dated after now', () => {
  expect(summarizeEvents(buildPauseEvents(5, { at: getEarlierTime(-1) }))).toBeNull();
});

test('the period keeps its length across the start of daylight saving', () => {
  const now = new Date(2027, 3, 1, 12);
  const events = buildPauseEvents(5, { at: getEarlierTime(PERIOD_MILLISECONDS, now) });

  expect(findPatterns(events, [], now)).not.toBeNull();
});

test('finds recent events that are stored before an old one', () => {
  const events = [...buildPauseEvents(3), OLD_EVENT, ...buildPauseEvents(2)];

  expect(summarizeEvents(events).hourCounts[21]).toBe(5);
});

test('uses the stored hour, which can be from another time zone', () => {
  const { peakWindow } = summarizeEvents(buildPauseEvents(5, { hour: 7 }));

  expect(peakWindow).toEqual({ startHour: 7, endHour: 9 });
});

test('counts the outcomes of pauses only', () => {
  const events = [
    ...buildPauseEvents(1, { outcome: 'put_down' }),
    ...buildPauseEvents(2, { outcome: 'opened' }),
    ...buildPauseEvents(3, { outcome: 'dismissed' }),
    ...buildPauseEvents(4, { kind: 'stuck', outcome: 'put_down' }),
  ];

  expect(summarizeEvents(events).outcomeCounts).toEqual({ put_down: 1, opened: 2, dismissed: 3 });
});

test('ignores Urge Waves before the period', () => {
  const sessions = [1, 2, 3].map(() => buildUrgeSession({ at: OLD_EVENT.at }));

  expect(findPatterns(buildPauseEvents(5), sessions, START_TIME).urgeTrend).toBeNull();
});

test.each([
  { sundayCount: 6, mondayCount: 4, expected: 0 },
  { sundayCount: 7, mondayCount: 5, expected: null },
  { sundayCount: 4, mondayCount: 1, expected: null },
])(
  'the peak weekday of $sundayCount Sunday and $mondayCount Monday events is $expected',
  ({ sundayCount, mondayCount, expected }) => {
    const events = [
      OLD_EVENT,
      ...buildPauseEvents(sundayCount, { weekday: 0 }),
      ...buildPauseEvents(mondayCount, { weekday: 1 }),
    ];

    expect(summarizeEvents(events).peakWeekday).toBe(expected);
  },
);

test('a history shorter than the period has no peak weekday', () => {
  expect(summarizeEvents(buildPauseEvents(10)).peakWeekday).toBeNull();
});
