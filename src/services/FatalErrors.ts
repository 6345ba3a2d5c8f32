import type { Unsubscribe } from './Unsubscribe';

export interface FatalErrors {
  /** Calls `listener` synchronously before an uncaught JavaScript error terminates the app. */
  onFatalError: (listener: () => void) => Unsubscribe;
}
