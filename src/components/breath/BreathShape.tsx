import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { useAnimatedSeconds } from '@/hooks/useAnimatedSeconds';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useObservable } from '@/hooks/useObservable';
import { getBreathState, hasHolds, type BreathSession } from '@/lib/practice/breathState';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';

import { BOX_RADIUS, BoxTrack } from './BoxTrack';
import { BreathFill, type BreathAccent } from './BreathFill';
import { CircleTrack } from './CircleTrack';
import { RestingFace } from './RestingFace';

const LAYOUTS = {
  small: { width: 190, shortScreenWidth: 150, countVariant: 'count' },
  large: { width: 304, shortScreenWidth: 260, countVariant: 'largeCount' },
} as const;

export type BreathShapeSize = keyof typeof LAYOUTS;

interface BreathShapeProps {
  session: BreathSession;
  timer: PracticeTimer;
  accent: BreathAccent;
  size: BreathShapeSize;
}

/** The animated shape and its count: a square for a pattern with holds, otherwise a circle. */
export function BreathShape({ session, timer, accent, size }: BreathShapeProps): ReactNode {
  const { phase, count } = getBreathState(session, useObservable(timer.elapsedSeconds));
  const animatedSeconds = useAnimatedSeconds(timer);
  const animatedState = useDerivedValue(() => getBreathState(session, animatedSeconds.get()));
  const layout = LAYOUTS[size];
  const width = useIsShortScreen() ? layout.shortScreenWidth : layout.width;
  const isBox = hasHolds(session.pattern);

  return (
    <View style={styles.frame(width)}>
      {isBox ? (
        <BoxTrack animatedState={animatedState} accent={accent} width={width} />
      ) : (
        <CircleTrack accent={accent} />
      )}
      <BreathFill
        animatedState={animatedState}
        accent={accent}
        width={width * (isBox ? 0.82 : 0.88)}
        borderRadius={isBox ? BOX_RADIUS : width / 2}
      />
      {phase === 'rest' ? (
        <RestingFace />
      ) : (
        <AppText testID="breath-count" variant={layout.countVariant} color="stroke">
          {count}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: (width: number) => ({
    width,
    height: width,
    alignItems: 'center',
    justifyContent: 'center',
  }),
});
