import './BrowserTimePicker.css';

import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';
import type { TimePickerProps } from '@/services/TimePicker';

import { usePhone } from '../ui/PhoneContext';
import { TimeWheel } from './TimeWheel';

const MINUTES = Array.from({ length: 60 }, (_, minute) => String(minute).padStart(2, '0'));
const HOURS_24 = MINUTES.slice(0, 24);
const HOURS_12 = Array.from({ length: 12 }, (_, hour) => String(hour || 12));

/** Replaces the iOS wheel picker, which renders nothing in a browser. */
export function BrowserTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { uses24HourClock } = useObservable(usePhone().state);
  const { hour, minute } = value;
  const hourOptions = uses24HourClock ? HOURS_24 : HOURS_12;
  const hourIndex = hour % hourOptions.length;

  return (
    <div className="time-picker" role="group" aria-label={label}>
      <TimeWheel
        label="Hour"
        options={hourOptions}
        selectedIndex={hourIndex}
        onSelect={(index) => onChange({ hour: hour - hourIndex + index, minute })}
      />
      <TimeWheel
        label="Minute"
        options={MINUTES}
        selectedIndex={minute}
        onSelect={(index) => onChange({ hour, minute: index })}
      />
      {!uses24HourClock && (
        <TimeWheel
          label="AM or PM"
          options={['AM', 'PM']}
          selectedIndex={Math.floor(hour / 12)}
          onSelect={(index) => onChange({ hour: hourIndex + index * 12, minute })}
        />
      )}
    </div>
  );
}
