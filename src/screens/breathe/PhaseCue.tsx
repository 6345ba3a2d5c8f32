import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { BREATH_CUES } from '@/components/breath/breathCues';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useObservable } from '@/hooks/useObservable';
import { getBreathState, type BreathSession } from '@/lib/practice/breathState';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';

import { useBreathHaptics } from './useBreathHaptics';

interface PhaseCueProps {
  session: BreathSession;
  timer: PracticeTimer;
}

/** Signals the current phase as text, a VoiceOver announcement and a haptic. */
export function PhaseCue({ session, timer }: PhaseCueProps): ReactNode {
  const status = useObservable(timer.status);
  const elapsedSeconds = useObservable(timer.elapsedSeconds);
  const { phase } = getBreathState(session, elapsedSeconds);
  const playHaptic = useEffectEvent(useBreathHaptics());

  useAnnouncement(status === 'running' ? BREATH_CUES[phase] : null);
  useEffect(() => {
    if (status === 'running') playHaptic(phase);
  }, [phase, status]);

  return (
    <AppText variant="title" isCentered>
      {status === 'paused' ? 'Paused' : BREATH_CUES[phase]}
    </AppText>
  );
}
