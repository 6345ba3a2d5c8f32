import { useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { formatClockTime, type ClockTime } from '@/lib/time/clockTime';

/** Returns a formatter that follows the phone's 12- or 24-hour setting. */
export function useClockTimeFormatter(): (time: ClockTime | Date) => string {
  const { appState, locale } = useServices();
  // The setting can change only while the user is in the Settings app.
  const uses24HourClock = useSyncExternalStore(appState.onChange, locale.uses24HourClock);
  return (time) => formatClockTime(time, uses24HourClock);
}
