import type { Unsubscribe } from './Unsubscribe';

export interface Linking {
  /** Opens Ajar's page in the Settings app. */
  openSettings: () => void;
  /** The first listener also receives the URL that launched the app. */
  onUrl: (listener: (url: string) => void) => Unsubscribe;
}
