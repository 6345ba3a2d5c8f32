// The library's JavaScript runs unmocked, so these tests see the calls that reach its Swift modules.
import permissionsModule from 'expo-notifications/build/NotificationPermissionsModule';
import presenterModule from 'expo-notifications/build/NotificationPresenterModule';
import schedulerModule from 'expo-notifications/build/NotificationScheduler';
import emitterModule from 'expo-notifications/build/NotificationsEmitterModule';
import handlerModule from 'expo-notifications/build/NotificationsHandlerModule';
import { DeviceEventEmitter } from 'react-native';

import { flushPromises } from '@test/flushPromises';

import { createDeviceNotifications } from './createDeviceNotifications';

// The Jest preset simulates Expo Go, where the library logs a warning on import.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const TAP = { identifier: 'pause', data: { eventId: 'event-1' } };
const NOTIFICATION = { request: { identifier: TAP.identifier, content: { data: TAP.data } } };

let lastResponse;

/** Mirrors `didReceive` in EmitterModule.swift. */
function tapNotification() {
  lastResponse = { notification: NOTIFICATION };
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', lastResponse);
}

function recordTaps() {
  const taps = [];
  const unsubscribe = createDeviceNotifications().onTap((tap) => taps.push(tap));
  return { taps, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  DeviceEventEmitter.removeAllListeners('onDidReceiveNotificationResponse');
  lastResponse = null;
  emitterModule.getLastNotificationResponse.mockImplementation(() => lastResponse);
  emitterModule.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (status, expected) => {
  permissionsModule.getPermissionsAsync.mockResolvedValue(status);

  expect(await createDeviceNotifications().getPermission()).toBe(expected);
});

test('requests alerts and sound but no badge', async () => {
  permissionsModule.requestPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await createDeviceNotifications().requestPermission()).toBe('granted');
  expect(permissionsModule.requestPermissionsAsync.mock.calls).toEqual([
    [{ allowAlert: true, allowSound: true }],
  ]);
});

test('schedules a daily trigger without a date or time zone, so that it follows local time', async () => {
  await createDeviceNotifications().scheduleDaily({
    identifier: 'id',
    body: 'Text',
    hour: 0,
    minute: 5,
  });

  expect(schedulerModule.scheduleNotificationAsync.mock.calls).toEqual([
    ['id', { body: 'Text', sound: true }, { type: 'daily', hour: 0, minute: 5 }],
  ]);
});

test('cancels a pending notification by identifier', async () => {
  await createDeviceNotifications().cancelScheduled('id');

  expect(schedulerModule.cancelScheduledNotificationAsync.mock.calls).toEqual([['id']]);
});

test('removes pending and delivered notifications', async () => {
  await createDeviceNotifications().removeAll();

  expect(schedulerModule.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(presenterModule.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('shows a silent banner in the foreground', async () => {
  createDeviceNotifications();

  DeviceEventEmitter.emit('onHandleNotification', { id: 'id', notification: NOTIFICATION });
  await flushPromises();

  expect(handlerModule.handleNotificationAsync).toHaveBeenCalledWith('id', {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  });
});

test('delivers a tap with its identifier and data', () => {
  const { taps } = recordTaps();

  tapNotification();

  expect(taps).toEqual([TAP]);
});

test('delivers the tap that launched the app to the first listener only', () => {
  tapNotification();

  expect(recordTaps().taps).toEqual([TAP]);
  expect(recordTaps().taps).toEqual([]);
});

test('delivers no tap after unsubscribing', () => {
  const { taps, unsubscribe } = recordTaps();

  unsubscribe();
  tapNotification();

  expect(taps).toEqual([]);
});
