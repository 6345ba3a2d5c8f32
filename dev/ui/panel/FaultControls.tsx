import type { ReactNode } from 'react';

import { useObservable } from '@/hooks/useObservable';

import { usePhone } from '../PhoneContext';
import { SelectRow } from './SelectRow';

export function FaultControls(): ReactNode {
  const { controls, state } = usePhone();
  const { areWritesFailing, screenTimeFault } = useObservable(state);

  return (
    <fieldset className="panel-group">
      <legend>Faults</legend>
      <SelectRow
        label="Storage writes"
        labelsByValue={{ none: 'Work', error: 'Fail' }}
        value={areWritesFailing ? 'error' : 'none'}
        onChange={(value) => controls.updatePhone({ areWritesFailing: value === 'error' })}
      />
      <SelectRow
        label="Screen Time calls"
        labelsByValue={{ none: 'Work', error: 'Fail', hang: 'Hang' }}
        value={screenTimeFault}
        onChange={(value) => controls.updatePhone({ screenTimeFault: value })}
      />
      <button onClick={controls.crashRender}>Crash the render</button>
    </fieldset>
  );
}
