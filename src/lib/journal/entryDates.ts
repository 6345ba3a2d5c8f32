import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatDay } from '@/lib/time/formatDay';

/** "8 January", with the year if it differs from the year of `now`. */
export function formatEntryDate(date: Date, now: Date): string {
  return format(date, isSameYear(date, now) ? 'd MMMM' : 'd MMMM yyyy');
}

/** "Today", "Yesterday" or the name of the weekday. */
export function formatEntryDay(date: Date, now: Date): string {
  return differenceInCalendarDays(now, date) > 1 ? format(date, 'EEEE') : formatDay(date, now);
}
