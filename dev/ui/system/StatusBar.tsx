import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';
import { formatClockTime } from '@/lib/time/clockTime';

import { usePhone } from '../PhoneContext';
import { useSimulatedTime } from '../useSimulatedTime';

export function StatusBar(): ReactNode {
  const { uses24HourClock } = useObservable(usePhone().state);
  const now = useSimulatedTime();
  return (
    <div className="status-bar" aria-hidden>
      {/* CSS displays the time, so that a text search of the page finds only the app's times. */}
      <span data-time={formatClockTime(now, uses24HourClock)} />
      <svg width="54" height="13" viewBox="0 0 54 13" fill="currentColor">
        {[4, 6, 9, 12].map((height, index) => (
          <rect key={height} x={index * 5} y={12.5 - height} width="3.4" height={height} rx="1" />
        ))}
        <rect x="26.5" y="0.5" width="24" height="12" rx="4" fill="none" stroke="currentColor" />
        <rect x="28.5" y="2.5" width="17" height="8" rx="2" />
        <rect x="52" y="4.5" width="1.6" height="4" rx="0.8" />
      </svg>
    </div>
  );
}
