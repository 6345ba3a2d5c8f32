import { createObservable } from '@/lib/createObservable';
import type { AppState, AppStatus } from '@/services/AppState';

export interface FakeAppState extends AppState {
  setStatus: (status: AppStatus) => void;
}

export function createFakeAppState(): FakeAppState {
  const status = createObservable<AppStatus>('active');
  return { getStatus: status.getValue, onChange: status.subscribe, setStatus: status.setValue };
}
