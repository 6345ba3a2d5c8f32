import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { NightIllustration } from '@/components/illustrations/NightIllustration';
import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Heading';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { SPACING } from '@/constants/tokens';
import type { RecordingId } from '@/data/recordings/recordings';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { PlayerState } from '@/lib/player/createPlayerController';

import { LakeIllustration } from './LakeIllustration';
import { PlayerNote } from './PlayerNote';
import { SunlitRoomIllustration } from './SunlitRoomIllustration';

const ILLUSTRATIONS: Record<RecordingId, ComponentType> = {
  'deep-rest': LakeIllustration,
  'sleep-meditation': NightIllustration,
  'easing-anxiety': SunlitRoomIllustration,
};

export function RecordingCover({ recording, phase }: PlayerState): ReactNode {
  const isLargeText = useIsLargeText();
  const RecordingIllustration = ILLUSTRATIONS[recording.id];
  return (
    <>
      <IllustrationCard accent="violet" minHeight={140} maxHeight={460}>
        <RecordingIllustration />
      </IllustrationCard>
      <View style={styles.text}>
        <Heading>{recording.title}</Heading>
        <AppText variant="secondary" color="mutedText">
          Synthesized voice. Not for use while driving.
        </AppText>
      </View>
      {/* At large text sizes the note scrolls here, so that the pinned controls stay short. */}
      {isLargeText && <PlayerNote phase={phase} />}
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: SPACING.xxs, marginTop: SPACING.xs, marginBottom: -SPACING.xs },
});
