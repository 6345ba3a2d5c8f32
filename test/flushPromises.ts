import { setImmediate } from 'node:timers';

/** Resolves after every pending promise continuation, with or without Jest's fake timers. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
