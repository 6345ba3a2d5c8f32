import type { Accessibility } from './Accessibility';
import type { AppState } from './AppState';
import type { AudioPlayer } from './AudioPlayer';
import type { Authentication } from './Authentication';
import type { Clock } from './Clock';
import type { FatalErrors } from './FatalErrors';
import type { Haptics } from './Haptics';
import type { KeepAwake } from './KeepAwake';
import type { KeyValueStorage } from './KeyValueStorage';
import type { Linking } from './Linking';
import type { Locale } from './Locale';
import type { Notifications } from './Notifications';
import type { QuickActions } from './QuickActions';
import type { ScreenTime } from './ScreenTime';

/** Every device capability that the app uses. An entry point supplies the implementations. */
export interface Services {
  accessibility: Accessibility;
  appState: AppState;
  audioPlayer: AudioPlayer;
  authentication: Authentication;
  clock: Clock;
  fatalErrors: FatalErrors;
  haptics: Haptics;
  keepAwake: KeepAwake;
  linking: Linking;
  locale: Locale;
  notifications: Notifications;
  quickActions: QuickActions;
  screenTime: ScreenTime;
  storage: KeyValueStorage;
  createId: () => string;
  hideSplashScreen: () => void;
}
