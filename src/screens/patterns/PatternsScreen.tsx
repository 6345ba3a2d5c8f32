import type { ReactNode } from 'react';

import { StoreErrorNotice } from '@/components/StoreErrorNotice';
import { StoreFallback } from '@/components/StoreFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStore } from '@/hooks/useStore';
import { findPatterns } from '@/lib/patterns/findPatterns';

import { ConstellationIllustration } from './ConstellationIllustration';
import { PatternSummary } from './PatternSummary';

export function PatternsScreen(): ReactNode {
  const events = useStore('pauseEvents').data;
  const sessions = useStore('urgeSessions').data;
  const now = useCurrentTime();
  const patterns = findPatterns(events ?? [], sessions ?? [], now);

  return (
    <Screen header={<ScreenHeader title="Patterns" />}>
      <StoreFallback storeName="pauseEvents" />
      {events && !patterns && (
        <EmptyState
          accent="violet"
          illustration={<ConstellationIllustration />}
          title="Not enough yet to see a pattern."
          message="After a few more pauses, this page says in plain words when you tend to reach for your phone. There's no hurry."
        />
      )}
      {patterns && (
        <>
          <PatternSummary patterns={patterns} />
          <StoreErrorNotice storeName="urgeSessions" />
        </>
      )}
    </Screen>
  );
}
