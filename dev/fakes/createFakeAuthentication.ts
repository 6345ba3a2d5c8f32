import { createObservable, type MutableObservable } from '@/lib/createObservable';
import type { Authentication, AuthenticationResult } from '@/services/Authentication';

export interface FakeAuthentication extends Authentication {
  /** What `authenticateOwner` resolves to. */
  result: MutableObservable<AuthenticationResult>;
}

export function createFakeAuthentication(): FakeAuthentication {
  const result = createObservable<AuthenticationResult>('authenticated');
  return { result, authenticateOwner: () => Promise.resolve(result.getValue()) };
}
