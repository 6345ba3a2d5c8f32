import type { ReactNode } from 'react';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  ReduceMotion,
} from 'react-native-reanimated';

import { OVERLAY_STYLE } from '@/components/ui/overlayStyle';
import type { UrgeStage } from '@/data/urgeCues';
import { useObservable } from '@/hooks/useObservable';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';
import { getUrgeCue } from '@/lib/practice/urgeWave';

import { StillWave } from './StillWave';

const STAGE_PROGRESS: Record<UrgeStage, number> = { Rising: 0.25, Peaking: 0.5, Passing: 0.86 };
const FADE_MILLISECONDS = 1000;
const FADE_IN = FadeIn.duration(FADE_MILLISECONDS).reduceMotion(ReduceMotion.Never);
const FADE_OUT = FadeOut.duration(FADE_MILLISECONDS).reduceMotion(ReduceMotion.Never);

/** The Reduce Motion form of the wave: one still frame per stage. */
export function CrossFadingWave({ timer }: { timer: PracticeTimer }): ReactNode {
  const { stage } = getUrgeCue(useObservable(timer.elapsedSeconds), timer.durationSeconds);
  return (
    <LayoutAnimationConfig skipEntering skipExiting>
      <Animated.View collapsable={false} style={OVERLAY_STYLE}>
        <Animated.View key={stage} entering={FADE_IN} exiting={FADE_OUT} style={OVERLAY_STYLE}>
          <StillWave progress={STAGE_PROGRESS[stage]} />
        </Animated.View>
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
