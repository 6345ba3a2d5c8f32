import { useRuntime } from '@/contexts/RuntimeContext';
import { useClockTimeFormatter } from '@/hooks/useClockTimeFormatter';
import { useObservable } from '@/hooks/useObservable';
import { useSettings } from '@/hooks/useSettings';
import { REMINDER_FAULT_TEXTS } from '@/lib/reminder/reminderFaultTexts';
import { parseClockTime } from '@/lib/time/clockTime';

const EVENING_START_HOUR = 17;

export function useReminderSummary(): string {
  const { settings } = useSettings();
  const fault = useObservable(useRuntime().reminder.fault);
  const formatTime = useClockTimeFormatter();

  if (fault !== null) return REMINDER_FAULT_TEXTS[fault].title;
  if (!settings.windDownEnabled) return 'An evening nudge, if you like';
  const time = parseClockTime(settings.windDownTime);
  return `Every ${time.hour >= EVENING_START_HOUR ? 'evening' : 'day'} at ${formatTime(time)}`;
}
