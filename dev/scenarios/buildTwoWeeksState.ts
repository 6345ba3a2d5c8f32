import { addMinutes } from 'date-fns/addMinutes';

import type { PauseEvent } from '@/lib/storage/schemas';

import {
  buildExpiredUnlocks,
  buildInsteadItems,
  buildJournalEntry,
  buildPauseEvent,
  getPastTime,
} from './builders';
import type { ScenarioState } from './Scenario';

const DAY_COUNT = 14;

// The lists below repeat with different periods, so that no two days are alike.
const DAILY_PAUSE_TIMES = [
  ['07:35', '12:50', '21:10', '22:05'],
  ['08:10', '18:20', '21:25', '21:45', '22:30'],
  ['13:05', '22:15'],
  ['07:20', '15:30', '17:40', '20:15', '21:35', '23:05'],
  ['10:25', '19:10', '22:40'],
];

const EVENT_VARIANTS: Partial<PauseEvent>[] = [
  { outcome: 'opened', openMinutes: 5, hope: 'A break' },
  { outcome: 'put_down' },
  { outcome: 'opened', openMinutes: 10, hope: 'A reply from Sam' },
  { outcome: 'put_down', hope: 'Not sure, just bored' },
  { outcome: 'opened', openMinutes: 5 },
  { outcome: 'dismissed' },
  { outcome: 'put_down', hope: 'A break' },
  { outcome: 'opened', openMinutes: 15, hope: 'Something funny' },
  { outcome: 'opened', openMinutes: 1 },
  { kind: 'stuck', outcome: 'put_down' },
  { outcome: 'opened', openMinutes: 5 },
];

const URGE_SESSIONS = [
  { dayCount: 11, clockTime: '22:20', durationSec: 90, before: 8, after: 5 },
  { dayCount: 8, clockTime: '15:10', durationSec: 60, before: 6, after: 6 },
  { dayCount: 5, clockTime: '21:50', durationSec: 180, before: 7, after: 3 },
  { dayCount: 3, clockTime: '09:30', durationSec: 90, before: 5, after: null },
  { dayCount: 1, clockTime: '22:45', durationSec: 90, before: 7, after: 4 },
];

const JOURNAL_ENTRIES = [
  {
    dayCount: 12,
    clockTime: '22:10',
    body: "Trying this out.\nI don't want to give up my phone. I'd like to notice when I pick it up.",
  },
  {
    dayCount: 8,
    clockTime: '07:45',
    body: 'Rain on the skylight, and the kettle.\nI had my coffee before I looked at anything.',
  },
  {
    dayCount: 4,
    clockTime: '13:20',
    body: 'I reach for it most when a task has no obvious next step.\nToday it was the budget. Writing down one small thing to do first helped a little.',
  },
  {
    dayCount: 1,
    clockTime: '22:55',
    body: 'Long day. I think I wanted company more than news.\n\nRang Sam, and we talked about nothing for twenty minutes. Scrolled a bit afterwards anyway, which was fine.',
  },
  { dayCount: 0, clockTime: '08:05', body: 'Shoulders tight, mind already at work.' },
];

const INSTEAD_TEXTS = [
  'Make a cup of tea',
  'Step outside for a minute',
  'Read two pages',
  'Water the plants',
  'Message Sam',
];

function buildPauseEvents(now: Date): PauseEvent[] {
  const times = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    (DAILY_PAUSE_TIMES[dayIndex % DAILY_PAUSE_TIMES.length] ?? []).map((clockTime) =>
      addMinutes(getPastTime(now, DAY_COUNT - 1 - dayIndex, clockTime), dayIndex),
    ),
  );
  return times
    .flat()
    .filter((time) => time < now)
    .map((time, index) => buildPauseEvent(time, EVENT_VARIANTS[index % EVENT_VARIANTS.length]));
}

/** Two weeks of ordinary use, with data in every store. Records are oldest first. */
export function buildTwoWeeksState(now: Date): ScenarioState {
  const pauseEvents = buildPauseEvents(now);
  return {
    settings: { windDownEnabled: true },
    notifications: { permission: 'granted' },
    pauseEvents,
    unlocks: buildExpiredUnlocks(pauseEvents),
    urgeSessions: URGE_SESSIONS.map(({ dayCount, clockTime, ...session }) => ({
      id: crypto.randomUUID(),
      at: getPastTime(now, dayCount, clockTime).toISOString(),
      ...session,
    })),
    journalEntries: JOURNAL_ENTRIES.map(({ dayCount, clockTime, body }) =>
      buildJournalEntry(getPastTime(now, dayCount, clockTime), body),
    ),
    insteadItems: buildInsteadItems(now, INSTEAD_TEXTS),
  };
}
