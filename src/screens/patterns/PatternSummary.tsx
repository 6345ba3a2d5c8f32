import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import type { IconName } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import type { AccentName } from '@/constants/tokens';
import { useClockTimeFormatter } from '@/hooks/useClockTimeFormatter';
import { buildPatternSentences, type PatternTopic } from '@/lib/patterns/buildPatternSentences';
import { PATTERN_PERIOD_DAYS, type Patterns } from '@/lib/patterns/findPatterns';

import { HourChart } from './HourChart';

const TOPIC_ICONS: Record<PatternTopic, { icon: IconName; accent: AccentName }> = {
  outcomes: { icon: 'door-open', accent: 'blue' },
  hopes: { icon: 'format-quote-open', accent: 'amber' },
  weekday: { icon: 'calendar-blank', accent: 'violet' },
  urge: { icon: 'waves', accent: 'cyan' },
};

export function PatternSummary({ patterns }: { patterns: Patterns }): ReactNode {
  const formatTime = useClockTimeFormatter();
  const { hourCounts, peakWindow } = patterns;

  function formatHour(hour: number): string {
    return formatTime({ hour, minute: 0 });
  }

  return (
    <>
      <Card accent="violet">
        <AppText variant="label" color="violet">
          The last {PATTERN_PERIOD_DAYS} days
        </AppText>
        <Heading>
          {`Most pauses happen between ${formatHour(peakWindow.startHour)} and ${formatHour(peakWindow.endHour)}.`}
        </Heading>
      </Card>
      <Card>
        <Heading variant="label" color="mutedText">
          By hour
        </Heading>
        <HourChart hourCounts={hourCounts} peakWindow={peakWindow} formatHour={formatHour} />
      </Card>
      {buildPatternSentences(patterns).map(({ topic, text, detail }) => (
        <InfoRow key={topic} {...TOPIC_ICONS[topic]} title={text} subtitle={detail} />
      ))}
    </>
  );
}
