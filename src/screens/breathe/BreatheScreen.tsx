import { useState, type ReactNode } from 'react';

import { PracticeEnding } from '@/components/practice/PracticeEnding';
import { LONGER_EXHALE_PATTERN } from '@/data/breathPatterns';
import { useBackgroundTimeout } from '@/hooks/useBackgroundTimeout';
import type { BreathSession } from '@/lib/practice/breathState';

import { BreatheExercise } from './BreatheExercise';
import { BreatheSetup } from './BreatheSetup';
import { DandelionIllustration } from './DandelionIllustration';

const DEFAULT_SESSION: BreathSession = { pattern: LONGER_EXHALE_PATTERN, durationSeconds: 60 };

export function BreatheScreen(): ReactNode {
  const [step, setStep] = useState<'setup' | 'exercise' | 'ending'>('setup');
  const [session, setSession] = useState(DEFAULT_SESSION);
  useBackgroundTimeout(() => setStep('setup'));

  switch (step) {
    case 'setup':
      return (
        <BreatheSetup session={session} onChange={setSession} onStart={() => setStep('exercise')} />
      );
    case 'exercise':
      return <BreatheExercise session={session} onFinish={() => setStep('ending')} />;
    case 'ending':
      return (
        <PracticeEnding
          practiceName="Breathe"
          accent="violet"
          illustration={<DandelionIllustration />}
          title="Let the count go."
          message="Your breath can find its own pace now. Stay as long as you like."
          onRepeat={() => setStep('setup')}
        />
      );
  }
}
