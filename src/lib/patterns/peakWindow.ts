export const HOURS_PER_DAY = 24;

/** Two consecutive hours. `endHour` is exclusive, and below `startHour` across midnight. */
export interface PeakWindow {
  startHour: number;
  endHour: number;
}

function addHours(hour: number, hourCount: number): number {
  return (hour + hourCount) % HOURS_PER_DAY;
}

/**
 * Finds the 2-hour span with the most events in `hourCounts`, which is indexed by hour. A tie goes
 * to the span whose first hour has more events, then to the lower `startHour`.
 */
export function findPeakWindow(hourCounts: readonly number[]): PeakWindow {
  const spans = hourCounts.map((firstHourCount, startHour) => ({
    startHour,
    firstHourCount,
    eventCount: firstHourCount + (hourCounts[addHours(startHour, 1)] ?? 0),
  }));
  const { startHour } = spans.reduce((peak, span) => {
    const difference =
      span.eventCount - peak.eventCount || span.firstHourCount - peak.firstHourCount;
    return difference > 0 ? span : peak;
  });
  return { startHour, endHour: addHours(startHour, 2) };
}

export function isPeakHour({ startHour }: PeakWindow, hour: number): boolean {
  return hour === startHour || hour === addHours(startHour, 1);
}
