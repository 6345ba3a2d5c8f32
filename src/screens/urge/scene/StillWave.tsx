import type { ReactNode } from 'react';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MILLISECONDS } from '@/constants/tokens';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';

import { WaveScene } from './WaveScene';

/** Short, so that the ripples move only slightly when `progress` changes. */
const TIMELINE_SECONDS = 5;
const TRANSITION = { duration: DURATIONS_MILLISECONDS.slow };

/** The frame of the wave at `progress`, from 0 to 1. It eases to a changed value. */
export function StillWave({ progress }: { progress: number }): ReactNode {
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  const targetSeconds = progress * TIMELINE_SECONDS;
  const seconds = useDerivedValue(() =>
    isReduceMotionEnabled ? targetSeconds : withTiming(targetSeconds, TRANSITION),
  );
  return <WaveScene seconds={seconds} durationSeconds={TIMELINE_SECONDS} />;
}
