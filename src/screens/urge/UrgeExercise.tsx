import type { ReactNode } from 'react';

import { ButtonPair } from '@/components/practice/ButtonPair';
import { PauseResumeButton } from '@/components/practice/PauseResumeButton';
import { RemainingTime } from '@/components/practice/RemainingTime';
import { Button } from '@/components/ui/Button';
import { IllustrationCard } from '@/components/ui/IllustrationCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsReduceMotionEnabled } from '@/hooks/useIsReduceMotionEnabled';
import { usePracticeTimer } from '@/hooks/usePracticeTimer';

import { CrossFadingWave } from './scene/CrossFadingWave';
import { MovingWave } from './scene/MovingWave';
import { StageCue } from './StageCue';

interface UrgeExerciseProps {
  durationSeconds: number;
  onFinish: () => void;
}

export function UrgeExercise({ durationSeconds, onFinish }: UrgeExerciseProps): ReactNode {
  const timer = usePracticeTimer(durationSeconds, onFinish);
  const isReduceMotionEnabled = useIsReduceMotionEnabled();
  return (
    <Screen
      header={<ScreenHeader leading="close" title="Urge Wave" />}
      footer={
        <ButtonPair>
          <PauseResumeButton timer={timer} accent="cyan" />
          <Button variant="text" label="Finish early" onPress={onFinish} />
        </ButtonPair>
      }
    >
      <IllustrationCard accent="cyan" minHeight={200} maxHeight={440}>
        {isReduceMotionEnabled ? <CrossFadingWave timer={timer} /> : <MovingWave timer={timer} />}
      </IllustrationCard>
      <StageCue timer={timer} />
      <RemainingTime timer={timer} />
    </Screen>
  );
}
