import type { ReactNode } from 'react';

import { useAnimatedSeconds } from '@/hooks/useAnimatedSeconds';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';

import { WaveScene } from './WaveScene';

export function MovingWave({ timer }: { timer: PracticeTimer }): ReactNode {
  const seconds = useAnimatedSeconds(timer);
  return <WaveScene seconds={seconds} durationSeconds={timer.durationSeconds} />;
}
