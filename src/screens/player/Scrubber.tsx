import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppSlider } from '@/components/ui/AppSlider';
import { AppText } from '@/components/ui/AppText';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';
import { formatSpokenDuration } from '@/lib/player/formatSpokenDuration';
import { formatDuration } from '@/lib/time/formatDuration';

const VOICE_OVER_STEP_SECONDS = 60;

export function Scrubber({ durationSeconds }: { durationSeconds: number }): ReactNode {
  const { player } = useRuntime();
  const positionSeconds = useObservable(player.positionSeconds);
  // Overrides the playback position during a drag, so that a tick cannot move the thumb.
  const [draggedSeconds, setDraggedSeconds] = useState<number | null>(null);
  const elapsedSeconds = draggedSeconds ?? positionSeconds;

  function completeDrag(seconds: number): void {
    player.seekTo(seconds);
    setDraggedSeconds(null);
  }

  return (
    <View>
      <AppSlider
        label="Position"
        valueText={`${formatSpokenDuration(elapsedSeconds)} of ${formatSpokenDuration(durationSeconds)}`}
        accent="violet"
        maximumValue={durationSeconds}
        step={1}
        value={elapsedSeconds}
        onSlidingStart={setDraggedSeconds}
        onValueChange={setDraggedSeconds}
        onSlidingComplete={completeDrag}
        onAdjust={(direction) =>
          player.seekTo(positionSeconds + direction * VOICE_OVER_STEP_SECONDS)
        }
      />
      <View style={styles.times}>
        <AppText
          aria-label={`${formatSpokenDuration(elapsedSeconds)} played`}
          variant="secondary"
          color="mutedText"
          style={styles.time}
        >
          {formatDuration(elapsedSeconds)}
        </AppText>
        <AppText
          aria-label={`${formatSpokenDuration(durationSeconds - elapsedSeconds)} left`}
          variant="secondary"
          color="mutedText"
          style={styles.time}
        >
          −{formatDuration(durationSeconds - elapsedSeconds)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  time: { fontVariant: ['tabular-nums'] },
});
