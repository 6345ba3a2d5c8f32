import type { ReactNode } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useObservable } from '@/hooks/useObservable';

import { MiniPlayerBar } from './MiniPlayerBar';

/** The bar above the tabs. It shows from the start of a recording until its end or a stop. */
export function MiniPlayer(): ReactNode {
  const state = useObservable(useRuntime().player.state);
  if (!state || state.phase === 'finished') return null;
  return <MiniPlayerBar {...state} />;
}
