import type { ReactNode } from 'react';

import { DoorIllustration } from '@/components/illustrations/DoorIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { InfoRow } from '@/components/ui/InfoRow';
import { useClockTimeFormatter } from '@/hooks/useClockTimeFormatter';

interface OpenedResultProps {
  /** Null if the return timer could not be set. */
  endsAt: string | null;
  isWholeSelection: boolean;
  onDone: () => void;
}

export function OpenedResult({ endsAt, isWholeSelection, onDone }: OpenedResultProps): ReactNode {
  const formatTime = useClockTimeFormatter();
  const subject = isWholeSelection ? "They're" : "It's";
  return (
    <>
      <IllustrationCard accent="blue" minHeight={178}>
        <DoorIllustration />
      </IllustrationCard>
      <Heading autoFocus>
        {endsAt === null
          ? `${subject} open.`
          : `${subject} open until ${formatTime(new Date(endsAt))}.`}
      </Heading>
      {endsAt === null && (
        <AppText color="mutedText">
          The timer couldn't be set, so pauses are off until you next open Ajar.
        </AppText>
      )}
      <InfoRow icon="apps" overline="Go back to your app" title="Open it as you usually do" />
      <Button label="Done" onPress={onDone} />
    </>
  );
}
