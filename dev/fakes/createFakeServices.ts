import { createEmitter } from '@/lib/createEmitter';
import { createObservable, type MutableObservable } from '@/lib/createObservable';
import type { Clock } from '@/services/Clock';
import type { FatalErrors } from '@/services/FatalErrors';
import type { HapticEffect, Haptics } from '@/services/Haptics';
import type { Linking } from '@/services/Linking';
import type { Locale } from '@/services/Locale';
import type { QuickActions } from '@/services/QuickActions';
import type { Services } from '@/services/Services';

import { createBufferedEmitter } from './createBufferedEmitter';
import { createFakeAccessibility, type FakeAccessibility } from './createFakeAccessibility';
import { createFakeAppState, type FakeAppState } from './createFakeAppState';
import { createFakeAudioPlayer, type FakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeAuthentication, type FakeAuthentication } from './createFakeAuthentication';
import { createFakeKeepAwake, type FakeKeepAwake } from './createFakeKeepAwake';
import { createFakeNotifications, type FakeNotifications } from './createFakeNotifications';
import { createFakeStorage, type FakeStorage } from './createFakeStorage';
import { createFakeScreenTime, type FakeScreenTime } from './screenTime/createFakeScreenTime';

export interface FakeServices extends Services {
  accessibility: FakeAccessibility;
  appState: FakeAppState;
  audioPlayer: FakeAudioPlayer;
  authentication: FakeAuthentication;
  fatalErrors: FatalErrors & { emitFatalError: () => void };
  haptics: Haptics & { playedEffects: HapticEffect[] };
  keepAwake: FakeKeepAwake;
  linking: Linking & { openUrl: (url: string) => void };
  locale: Locale & { is24HourClockEnabled: MutableObservable<boolean> };
  notifications: FakeNotifications;
  quickActions: QuickActions & { selectAction: (actionId: string) => void };
  screenTime: FakeScreenTime;
  storage: FakeStorage;
}

export function createFakeServices(clock: Clock, createId: () => string): FakeServices {
  const appState = createFakeAppState();
  const notifications = createFakeNotifications(clock);
  const fatalErrors = createEmitter();
  const urls = createBufferedEmitter<string>();
  const quickActionIds = createBufferedEmitter<string>();
  const is24HourClockEnabled = createObservable(true);
  const playedEffects: HapticEffect[] = [];

  return {
    accessibility: createFakeAccessibility(),
    appState,
    audioPlayer: createFakeAudioPlayer(clock),
    authentication: createFakeAuthentication(),
    clock,
    fatalErrors: { onFatalError: fatalErrors.subscribe, emitFatalError: fatalErrors.emit },
    haptics: { playedEffects, playEffect: (effect) => playedEffects.push(effect) },
    keepAwake: createFakeKeepAwake(),
    linking: { openSettings: () => undefined, onUrl: urls.subscribe, openUrl: urls.emit },
    locale: { is24HourClockEnabled, uses24HourClock: is24HourClockEnabled.getValue },
    notifications,
    quickActions: { onAction: quickActionIds.subscribe, selectAction: quickActionIds.emit },
    screenTime: createFakeScreenTime({ clock, appState, notifications, createId }),
    storage: createFakeStorage(),
    createId,
    hideSplashScreen: () => undefined,
  };
}
