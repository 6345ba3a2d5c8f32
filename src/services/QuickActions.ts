import type { Unsubscribe } from './Unsubscribe';

/** The Home Screen quick actions declared in `app.config.ts`. */
export interface QuickActions {
  /** The first listener also receives the action that launched the app. */
  onAction: (listener: (actionId: string) => void) => Unsubscribe;
}
