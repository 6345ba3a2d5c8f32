import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { AccentName } from '@/constants/tokens';
import { useObservable } from '@/hooks/useObservable';
import type { PracticeTimer } from '@/lib/practice/createPracticeTimer';

interface PauseResumeButtonProps {
  timer: PracticeTimer;
  accent: AccentName;
}

export function PauseResumeButton({ timer, accent }: PauseResumeButtonProps): ReactNode {
  return useObservable(timer.status) === 'paused' ? (
    <Button label="Resume" onPress={timer.start} />
  ) : (
    <Button variant="outline" accent={accent} label="Pause" onPress={timer.pause} />
  );
}
