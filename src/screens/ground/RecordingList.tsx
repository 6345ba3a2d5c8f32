import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/contexts/RuntimeContext';
import { RECORDINGS, type Recording, type RecordingId } from '@/data/recordings/recordings';
import { useObservable } from '@/hooks/useObservable';

const RECORDING_ICONS: Record<RecordingId, IconName> = {
  'deep-rest': 'meditation',
  'sleep-meditation': 'moon-waning-crescent',
  'easing-anxiety': 'waves',
};

export function RecordingList(): ReactNode {
  const navigation = useNavigation();
  const { player } = useRuntime();
  const state = useObservable(player.state);

  function openRecording(recording: Recording): void {
    player.play(recording);
    navigation.navigate('Player', { recordingId: recording.id });
  }

  return (
    <Section label="Listen">
      {Object.values(RECORDINGS).map((recording) => {
        const isPlaying = state?.recording === recording && state.phase === 'playing';
        return (
          <LinkRow
            key={recording.id}
            title={recording.title}
            subtitle={`${Math.round(recording.durationSec / 60)} min${isPlaying ? ' · Playing' : ''}`}
            icon={RECORDING_ICONS[recording.id]}
            accent="violet"
            trailing={<Icon name={isPlaying ? 'volume-high' : 'play'} color="violet" size={28} />}
            onPress={() => openRecording(recording)}
          />
        );
      })}
    </Section>
  );
}
