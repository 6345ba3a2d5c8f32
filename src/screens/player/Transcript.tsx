import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/tokens';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Recording } from '@/data/recordings/recordings';
import { RECORDING_SCRIPTS } from '@/data/recordings/recordingScripts';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { findSegmentStart } from '@/lib/player/findSegmentStart';

import { TranscriptHeading } from './TranscriptHeading';
import { TranscriptSentence } from './TranscriptSentence';
import { usePlayerPosition } from './usePlayerPosition';

/** Leaves the previous sentence or the heading visible above the current sentence. */
const SCROLL_MARGIN = 64;

/** Scrolls to the playback position. A drag disables this, and pressing a sentence enables it. */
export function Transcript({ recording }: { recording: Recording }): ReactNode {
  const { player } = useRuntime();
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const scrollViewRef = useRef<ScrollView>(null);
  const isAutoScrollEnabledRef = useRef(true);
  const script = RECORDING_SCRIPTS[recording.id];
  const currentStartSeconds = usePlayerPosition((seconds) => findSegmentStart(script, seconds));

  function scrollToSentence(offsetY: number): void {
    if (!isAutoScrollEnabledRef.current) return;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, offsetY - SCROLL_MARGIN),
      animated: !isReduceMotionEnabled,
    });
  }

  function disableAutoScroll(): void {
    isAutoScrollEnabledRef.current = false;
  }

  function playFromPosition(startSeconds: number): void {
    isAutoScrollEnabledRef.current = true;
    player.seekTo(startSeconds);
    player.play(recording);
  }

  return (
    <Card accent="violet" style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        onScrollBeginDrag={disableAutoScroll}
        contentContainerStyle={{ paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs }}
      >
        {script.map((section) => (
          <Fragment key={section.title}>
            <TranscriptHeading section={section} />
            {section.segments.map(([startSeconds, text]) => (
              <TranscriptSentence
                key={startSeconds}
                text={text}
                startSeconds={startSeconds}
                isCurrent={startSeconds === currentStartSeconds}
                onPlayFrom={playFromPosition}
                onBecomeCurrent={scrollToSentence}
              />
            ))}
          </Fragment>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    padding: 0,
    marginHorizontal: SPACING.screen,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
});
