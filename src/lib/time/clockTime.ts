/** A local time of day. */
export interface ClockTime {
  hour: number;
  minute: number;
}

function getClockTime(date: Date): ClockTime {
  return { hour: date.getHours(), minute: date.getMinutes() };
}

/** Parses the stored "HH:mm" format, which `formatClockTime(time, true)` produces. */
export function parseClockTime(text: string): ClockTime {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3, 5)) };
}

/** Hermes' `Intl.DateTimeFormat` ignores the 24-Hour Time switch, so the caller supplies it. */
export function formatClockTime(time: ClockTime | Date, uses24HourClock: boolean): string {
  const { hour, minute } = time instanceof Date ? getClockTime(time) : time;
  const minuteText = String(minute).padStart(2, '0');
  if (uses24HourClock) return `${String(hour).padStart(2, '0')}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}
