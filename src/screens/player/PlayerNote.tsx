import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlayerPhase } from '@/lib/player/createPlayerController';

const BACKGROUND_MESSAGE = 'Keeps playing with the screen locked.';

export const PHASE_MESSAGES: Record<PlayerPhase, string> = {
  loading: 'Getting the recording ready…',
  playing: BACKGROUND_MESSAGE,
  paused: BACKGROUND_MESSAGE,
  finished: "That's the end. Nothing else will play.",
  error: "Couldn't play this recording",
};

export function PlayerNote({ phase }: { phase: PlayerPhase }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <AppText variant="secondary" color="mutedText" isCentered={!isLargeText}>
      {`${PHASE_MESSAGES[phase]}\nNothing about listening is saved.`}
    </AppText>
  );
}
