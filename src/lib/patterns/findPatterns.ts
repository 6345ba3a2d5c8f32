import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import type { PauseEvent, UrgeSession } from '@/lib/storage/schemas';

import { findRepeatedHopes } from './findRepeatedHopes';
import { findUrgeTrend, type UrgeTrend } from './findUrgeTrend';
import { findPeakWindow, HOURS_PER_DAY, type PeakWindow } from './peakWindow';

export const PATTERN_PERIOD_DAYS = 14;

const MIN_EVENT_COUNT = 5;

/** The peak weekday has at least this multiple of every other weekday's events. */
const PEAK_WEEKDAY_RATIO = 1.5;

export type OutcomeCounts = Record<PauseEvent['outcome'], number>;

export interface Patterns {
  /** Events of both kinds, indexed by their stored `hour`. */
  hourCounts: number[];
  peakWindow: PeakWindow;
  /** 0 is Sunday. Null unless one weekday clearly has the most events. */
  peakWeekday: number | null;
  /** Events of kind `pause` only. */
  outcomeCounts: OutcomeCounts;
  repeatedHopes: string[];
  urgeTrend: UrgeTrend | null;
}

function buildHistogram(values: readonly number[], binCount: number): number[] {
  return Array.from(
    { length: binCount },
    (_, binIndex) => values.filter((value) => value === binIndex).length,
  );
}

function countOutcomes(events: readonly PauseEvent[]): OutcomeCounts {
  const counts = { opened: 0, put_down: 0, dismissed: 0 };
  for (const { outcome } of events) counts[outcome] += 1;
  return counts;
}

function findPeakWeekday(events: readonly PauseEvent[]): number | null {
  const weekdays = events.map(({ weekday }) => weekday);
  const counts = buildHistogram(weekdays, daysInWeek);
  const [highestCount = 0, nextCount = 0] = [...counts].sort((first, second) => second - first);
  const isPeak = highestCount >= Math.max(MIN_EVENT_COUNT, nextCount * PEAK_WEEKDAY_RATIO);
  return isPeak ? counts.indexOf(highestCount) : null;
}

/** Summarizes the 14 × 24 h that end at `now`. Returns null if they hold fewer than 5 events. */
export function findPatterns(
  allEvents: readonly PauseEvent[],
  allSessions: readonly UrgeSession[],
  now: Date,
): Patterns | null {
  // Datetimes are compared as strings, so no record is parsed.
  const periodEnd = now.toISOString();
  const periodStart = new Date(
    now.getTime() - PATTERN_PERIOD_DAYS * millisecondsInDay,
  ).toISOString();

  function isInPeriod({ at }: { at: string }): boolean {
    return at >= periodStart && at <= periodEnd;
  }

  const events = allEvents.filter(isInPeriod);
  if (events.length < MIN_EVENT_COUNT) return null;

  const hours = events.map(({ hour }) => hour);
  const hourCounts = buildHistogram(hours, HOURS_PER_DAY);
  const pauses = events.filter(({ kind }) => kind === 'pause');
  // In a shorter history, some weekdays have occurred more often than others.
  const coversWholePeriod = allEvents.some(({ at }) => at < periodStart);
  return {
    hourCounts,
    peakWindow: findPeakWindow(hourCounts),
    peakWeekday: coversWholePeriod ? findPeakWeekday(events) : null,
    outcomeCounts: countOutcomes(pauses),
    repeatedHopes: findRepeatedHopes(pauses),
    urgeTrend: findUrgeTrend(allSessions.filter(isInPeriod)),
  };
}
