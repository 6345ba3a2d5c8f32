import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { LONGER_EXHALE_PATTERN } from '@/data/breathPatterns';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStatus } from '@/hooks/useAppStatus';
import { useObservable } from '@/hooks/useObservable';
import { getBreathState, type BreathSession } from '@/lib/practice/breathState';
import { createPracticeTimer } from '@/lib/practice/createPracticeTimer';

import { BREATH_CUES } from './breathCues';
import type { BreathAccent } from './BreathFill';
import { BreathShape, type BreathShapeSize } from './BreathShape';

const SESSION: BreathSession = {
  pattern: LONGER_EXHALE_PATTERN,
  durationSeconds: LONGER_EXHALE_PATTERN.inSec + LONGER_EXHALE_PATTERN.outSec,
};

interface SingleBreathProps {
  accent?: BreathAccent;
  size?: BreathShapeSize;
  isPaused?: boolean;
}

/** One breath that starts on mount and advances only while the app is active. */
export function SingleBreath({
  accent = 'blue',
  size = 'small',
  isPaused = false,
}: SingleBreathProps): ReactNode {
  const { clock } = useServices();
  const [timer] = useState(() => createPracticeTimer(clock, SESSION.durationSeconds));
  const isActive = useAppStatus() === 'active' && !isPaused;
  const cue = BREATH_CUES[getBreathState(SESSION, useObservable(timer.elapsedSeconds)).phase];
  useAnnouncement(isActive ? cue : null);

  useEffect(() => {
    if (!isActive) return;
    timer.start();
    return timer.pause;
  }, [isActive, timer]);

  return (
    <View style={styles.container(size)}>
      <BreathShape session={SESSION} timer={timer} accent={accent} size={size} />
      <AppText variant={size === 'small' ? 'button' : 'cardTitle'} color={accent} isCentered>
        {cue}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: (size: BreathShapeSize) => ({
    alignItems: 'center',
    gap: size === 'small' ? SPACING.xs : SPACING.lg,
  }),
});
