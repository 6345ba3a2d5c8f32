import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "Today", "Yesterday" or "Friday 8 January", with the year if it differs from that of `now`. */
export function formatDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, isSameYear(date, now) ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
}
