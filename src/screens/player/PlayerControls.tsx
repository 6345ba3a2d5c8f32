import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { SPACING } from '@/constants/tokens';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlayerState } from '@/lib/player/createPlayerController';

import { PlayButton } from './PlayButton';
import { PlayerNote } from './PlayerNote';
import { Scrubber } from './Scrubber';
import { SkipButton } from './SkipButton';

export function PlayerControls({ recording, phase }: PlayerState): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.controls}>
      <Scrubber durationSeconds={recording.durationSec} />
      <View style={styles.buttons}>
        <SkipButton direction="back" />
        <PlayButton recording={recording} phase={phase} />
        <SkipButton direction="forward" />
      </View>
      {!isLargeText && <PlayerNote phase={phase} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The slider's touch target already leaves space above its track.
  controls: { gap: SPACING.sm, marginTop: -SPACING.sm },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    marginBottom: SPACING.sm,
  },
});
