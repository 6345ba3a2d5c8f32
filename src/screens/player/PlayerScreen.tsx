import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useRuntime } from '@/contexts/RuntimeContext';
import { RECORDINGS, type RecordingId } from '@/data/recordings/recordings';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useObservable } from '@/hooks/useObservable';

import { PlayerControls } from './PlayerControls';
import { PHASE_MESSAGES } from './PlayerNote';
import { RecordingCover } from './RecordingCover';
import { Transcript } from './Transcript';
import { usePrimaryAction } from './usePrimaryAction';

/** The caller starts playback, so that returning to a paused recording does not resume it. */
export function PlayerScreen({
  route,
}: StaticScreenProps<{ recordingId: RecordingId }>): ReactNode {
  const recording = RECORDINGS[route.params.recordingId];
  const state = useObservable(useRuntime().player.state);
  const phase = state?.recording === recording ? state.phase : 'paused';
  const primaryAction = usePrimaryAction({ recording, phase });
  const [isTranscriptVisible, setIsTranscriptVisible] = useState(false);
  // The end is not announced: speech after the sleep meditation could wake the listener.
  useAnnouncement(phase === 'error' ? PHASE_MESSAGES.error : null);

  const header = (
    <ScreenHeader
      title={isTranscriptVisible ? recording.title : 'Listen'}
      leading="minimize"
      trailing={{
        icon: isTranscriptVisible ? 'image-outline' : 'text-long',
        label: isTranscriptVisible ? 'Hide transcript' : 'Show transcript',
        onPress: () => setIsTranscriptVisible(!isTranscriptVisible),
      }}
    />
  );
  const footer =
    phase === 'error' ? (
      <>
        <Notice title={PHASE_MESSAGES.error} message="If you're on a call, try after it ends." />
        <Button {...primaryAction} />
      </>
    ) : (
      <PlayerControls recording={recording} phase={phase} />
    );

  return (
    <Screen header={header} footer={footer} isScrollable={!isTranscriptVisible}>
      {isTranscriptVisible ? (
        <Transcript recording={recording} />
      ) : (
        <RecordingCover recording={recording} phase={phase} />
      )}
    </Screen>
  );
}
