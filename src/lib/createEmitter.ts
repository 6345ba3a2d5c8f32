import type { Unsubscribe } from '@/services/Unsubscribe';

export interface Emitter<Arguments extends unknown[]> {
  emit: (...values: Arguments) => void;
  subscribe: (listener: (...values: Arguments) => void) => Unsubscribe;
}

export function createEmitter<Arguments extends unknown[] = []>(): Emitter<Arguments> {
  const listeners = new Set<(...values: Arguments) => void>();
  return {
    emit: (...values) => {
      for (const listener of [...listeners]) listener(...values);
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
