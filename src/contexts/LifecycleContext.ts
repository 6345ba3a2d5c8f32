import { createContext } from 'react';

import type { AppLifecycle } from '@/lib/runtime/createAppLifecycle';

import { useRequiredContext } from './useRequiredContext';

export const LifecycleContext = createContext<AppLifecycle | null>(null);

export function useLifecycle(): AppLifecycle {
  return useRequiredContext(LifecycleContext, 'LifecycleContext');
}
