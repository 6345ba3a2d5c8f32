import { flushSync } from 'react-dom';

import type { FakeServices } from '../fakes/createFakeServices';

export interface RenderFault {
  /** Wraps a getter that components call during render, so that it throws in `crashRender`. */
  wrapGetter: <Value>(getValue: () => Value) => () => Value;
  crashRender: () => void;
}

export function createRenderFault({ accessibility, appState }: FakeServices): RenderFault {
  let isFailing = false;

  return {
    wrapGetter: (getValue) => () => {
      if (isFailing) throw new Error('Simulated render error');
      return getValue();
    },
    crashRender: () => {
      const status = appState.getStatus();
      const isReduceMotionEnabled = accessibility.isReduceMotionEnabled();
      isFailing = true;
      // These changes make Pause home and Welcome render again. One of them is always mounted.
      flushSync(() => {
        appState.setStatus('inactive');
        accessibility.setReduceMotion(!isReduceMotionEnabled);
      });
      isFailing = false;
      appState.setStatus(status);
      accessibility.setReduceMotion(isReduceMotionEnabled);
    },
  };
}
