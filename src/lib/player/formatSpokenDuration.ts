import { formatCount } from '@/lib/text/formatCount';

/** Formats whole seconds for VoiceOver, which reads "4:29" as a time of day. */
export function formatSpokenDuration(totalSeconds: number): string {
  const minutesText = formatCount(Math.floor(totalSeconds / 60), 'minute');
  const secondsText = formatCount(totalSeconds % 60, 'second');
  if (totalSeconds < 60) return secondsText;
  return totalSeconds % 60 === 0 ? minutesText : `${minutesText} ${secondsText}`;
}
