import { useEffect, useState } from 'react';

import { usePhone } from './PhoneContext';

const MINUTE_MILLISECONDS = 60_000;

/** The phone's time, updated at the start of each simulated minute. */
export function useSimulatedTime(): Date {
  const { clock } = usePhone().services;
  const [now, setNow] = useState(clock.getNow);
  useEffect(() => {
    const nextMinute = (Math.floor(now.getTime() / MINUTE_MILLISECONDS) + 1) * MINUTE_MILLISECONDS;
    return clock.scheduleTimeout(
      () => setNow(clock.getNow()),
      nextMinute - clock.getNow().getTime(),
    );
  }, [clock, now]);
  return now;
}
