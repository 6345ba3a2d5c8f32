import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';

import { useObservable } from './useObservable';

/**
 * The elapsed time of `timer` on the UI thread. It is one linear animation to the end, so shapes
 * keep moving while JavaScript is stalled.
 */
export function useAnimatedSeconds(timer: PracticeTimer): SharedValue<number> {
  const animatedSeconds = useSharedValue(0);
  const status = useObservable(timer.status);

  useEffect(() => {
    const elapsedMilliseconds = timer.getElapsedMilliseconds();
    animatedSeconds.set(elapsedMilliseconds / 1000);
    if (status !== 'running') return;
    animatedSeconds.set(
      withTiming(timer.durationSeconds, {
        duration: timer.durationSeconds * 1000 - elapsedMilliseconds,
        easing: Easing.linear,
        // The default would jump to the end. Each shape has its own Reduce Motion form.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [animatedSeconds, status, timer]);

  return animatedSeconds;
}
