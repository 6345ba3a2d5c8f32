import { useState, type ReactNode } from 'react';

import { PracticeEnding } from '@/components/practice/PracticeEnding';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useServices } from '@/contexts/ServicesContext';
import { useBackgroundTimeout } from '@/hooks/useBackgroundTimeout';
import { describeUrgeChange } from '@/lib/practice/urgeWave';
import type { UrgeSession } from '@/lib/storage/schemas';

import { StillWave } from './scene/StillWave';
import { UrgeExercise } from './UrgeExercise';
import { UrgeReview } from './UrgeReview';
import { UrgeSetup } from './UrgeSetup';

type UrgeWaveState =
  | { step: 'setup' }
  | { step: 'exercise' | 'review'; session: UrgeSession }
  | { step: 'ending'; before: number; after: number };

export function UrgeWaveScreen(): ReactNode {
  const { clock, createId } = useServices();
  const { urgeSessions } = useRuntime().stores;
  const [state, setState] = useState<UrgeWaveState>({ step: 'setup' });
  useBackgroundTimeout(() => setState({ step: 'setup' }));

  function startSession(before: number, durationSec: number): void {
    const at = clock.getNow().toISOString();
    const session: UrgeSession = { id: createId(), at, durationSec, before, after: null };
    void urgeSessions.update((sessions) => sessions.concat(session));
    setState({ step: 'exercise', session });
  }

  function completeSession({ id, before }: UrgeSession, after: number): void {
    void urgeSessions.update((sessions) =>
      sessions.map((session) => (session.id === id ? { ...session, after } : session)),
    );
    setState({ step: 'ending', before, after });
  }

  switch (state.step) {
    case 'setup':
      return <UrgeSetup onStart={startSession} />;
    case 'exercise':
      return (
        <UrgeExercise
          durationSeconds={state.session.durationSec}
          onFinish={() => setState({ ...state, step: 'review' })}
        />
      );
    case 'review':
      return (
        <UrgeReview
          initialRating={state.session.before}
          onSubmit={(rating) => completeSession(state.session, rating)}
        />
      );
    case 'ending':
      return (
        <PracticeEnding
          practiceName="Urge Wave"
          accent="cyan"
          illustration={<StillWave progress={1} />}
          title={describeUrgeChange(state.before, state.after)}
          message="Urges rise, stay and fade in their own time. Checking now is fine, and so is leaving it."
          onRepeat={() => setState({ step: 'setup' })}
        />
      );
  }
}
