import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/services/Services';

import { createDeviceAccessibility } from './createDeviceAccessibility';
import { createDeviceAppState } from './createDeviceAppState';
import { createDeviceAudioPlayer } from './createDeviceAudioPlayer';
import { createDeviceAuthentication } from './createDeviceAuthentication';
import { createDeviceClock } from './createDeviceClock';
import { createDeviceFatalErrors } from './createDeviceFatalErrors';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceKeepAwake } from './createDeviceKeepAwake';
import { createDeviceLinking } from './createDeviceLinking';
import { createDeviceNotifications } from './createDeviceNotifications';
import { createDeviceQuickActions } from './createDeviceQuickActions';
import { createDeviceScreenTime } from './createDeviceScreenTime';

export function createDeviceServices(): Services {
  return {
    accessibility: createDeviceAccessibility(),
    appState: createDeviceAppState(),
    audioPlayer: createDeviceAudioPlayer(),
    authentication: createDeviceAuthentication(),
    clock: createDeviceClock(),
    fatalErrors: createDeviceFatalErrors(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    linking: createDeviceLinking(),
    locale: { uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true },
    notifications: createDeviceNotifications(),
    quickActions: createDeviceQuickActions(),
    screenTime: createDeviceScreenTime(),
    storage: AsyncStorage,
    createId: randomUUID,
    hideSplashScreen: SplashScreen.hide,
  };
}
