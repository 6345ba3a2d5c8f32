import type { Unsubscribe } from './Unsubscribe';

/** `inactive` covers the app switcher, Control Centre and system prompts such as Face ID. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getStatus: () => AppStatus;
  onChange: (listener: (status: AppStatus) => void) => Unsubscribe;
}
