import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import type { TimePickerProps } from '@/services/TimePicker';

/** Works in UTC, where every time of day exists and travel does not shift the value. */
export function DeviceTimePicker({ label, value, onChange }: TimePickerProps): ReactNode {
  const { theme } = useUnistyles();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      timeZoneName="UTC"
      themeVariant={theme.isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      value={new Date(Date.UTC(2001, 0, 1, value.hour, value.minute))}
      onValueChange={(_event, date) =>
        onChange({ hour: date.getUTCHours(), minute: date.getUTCMinutes() })
      }
    />
  );
}
