import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';
import { ALL_TOKENS_REF } from '@/services/ScreenTime';

import { OpenedResult } from './OpenedResult';
import { PauseQuestion } from './PauseQuestion';
import { PutDownResult } from './PutDownResult';

export function PauseSheet(): ReactNode {
  const { sheet } = useRuntime().pause;
  const state = useObservable(sheet);
  if (state === null) return null;

  return (
    <Sheet key={state.request.eventId} accent="blue" onDismiss={sheet.closeSheet}>
      {state.step === 'question' && <PauseQuestion />}
      {state.step === 'putDown' && <PutDownResult onDone={sheet.closeSheet} />}
      {state.step === 'opened' && (
        <OpenedResult
          endsAt={state.endsAt}
          isWholeSelection={state.request.tokenRef === ALL_TOKENS_REF}
          onDone={sheet.closeSheet}
        />
      )}
    </Sheet>
  );
}
