import { fireEvent, screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import { pressButton, runAction, setSwitch } from '@test/actions';
import { createTestDevice } from '@test/createTestDevice';
import { launchApp } from '@test/renderApp';
import { openYouRow, setReminderTime } from '@test/youActions';

async function openReminder(device = createTestDevice()) {
  const app = await launchApp(device);
  await openYouRow('Wind-down reminder');
  return { ...app, getNotifications: app.notifications.state.getValue };
}

/** The clock starts at 21:00. */
async function enableForOneMinuteAhead() {
  const app = await openReminder();
  await setReminderTime(21, 1);
  await setSwitch('Remind me', true);
  return app;
}

async function enableAndDenyPermission() {
  const app = await openReminder();
  app.notifications.updateState({ promptResponse: 'denied' });
  await setSwitch('Remind me', true);
  return app;
}

async function enableWithFailedSchedule() {
  const app = await openReminder();
  jest.spyOn(app.notifications, 'scheduleDaily').mockRejectedValueOnce(new Error('Rejected'));
  await setSwitch('Remind me', true);
  return app;
}

async function changePermissionInSettings(app, permission) {
  await app.setAppStatus('background');
  app.notifications.updateState({ permission });
  await app.setAppStatus('active');
}

test('a reminder for one minute ahead arrives', async () => {
  const app = await enableForOneMinuteAhead();

  await app.advanceSeconds(60);

  expect(app.getNotifications().delivered).toMatchObject([{ body: 'Time to start winding down.' }]);
});

test('no further notification fires after the reminder is turned off', async () => {
  const app = await enableForOneMinuteAhead();
  await app.advanceSeconds(60);
  app.notifications.updateState({ delivered: [] });

  await setSwitch('Remind me', false);
  await app.advanceSeconds(2 * secondsInDay);

  expect(app.getNotifications()).toMatchObject({ scheduled: [], delivered: [] });
});

test('choosing a time while off neither asks for permission nor schedules', async () => {
  const app = await openReminder();

  await setReminderTime(22, 0);

  expect(app.getNotifications()).toMatchObject({ permission: 'undetermined', scheduled: [] });
});

test('changing the time replaces the pending reminder', async () => {
  const app = await enableForOneMinuteAhead();

  await setReminderTime(22, 15);

  expect(app.getNotifications().scheduled).toMatchObject([{ hour: 22, minute: 15 }]);
});

test('the reminder is unchanged after a relaunch', async () => {
  const app = await enableForOneMinuteAhead();

  await app.relaunchApp();
  await openYouRow('Wind-down reminder');

  expect(screen.getByRole('switch', { name: 'Remind me' })).toBeChecked();
  expect(app.getNotifications().scheduled).toMatchObject([{ hour: 21, minute: 1 }]);
});

test.each([
  [0, 'Every day at 12:00 AM'],
  [12, 'Every day at 12:00 PM'],
  [22, 'Every evening at 10:00 PM'],
])('hour %i on a 12-hour phone is scheduled and shown as "%s"', async (hour, expectedSummary) => {
  const device = createTestDevice();
  device.locale.is24HourClockEnabled.setValue(false);
  const app = await openReminder(device);

  await setSwitch('Remind me', true);
  await setReminderTime(hour, 0);
  await pressButton('Back');

  expect(app.getNotifications().scheduled).toMatchObject([{ hour, minute: 0 }]);
  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test.each([
  [[true, false, true, false, true], 1],
  [[true, false, true, false], 0],
])('toggling rapidly through %j leaves %i pending', async (values, expectedCount) => {
  const app = await openReminder();
  const toggle = screen.getByRole('switch', { name: 'Remind me' });

  await runAction(() => values.forEach((value) => fireEvent(toggle, 'valueChange', value)));

  expect(app.getNotifications().scheduled).toHaveLength(expectedCount);
});

test('tapping the notification opens the Ground tab', async () => {
  const app = await enableForOneMinuteAhead();
  await app.advanceSeconds(60);

  await runAction(() => app.notifications.tapNotification('wind-down'));

  expect(screen.getByRole('heading', { name: 'Ground' })).toBeOnTheScreen();
});

test('a denied permission is reported', async () => {
  await enableAndDenyPermission();

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  const device = createTestDevice();
  const openSettings = jest.spyOn(device.linking, 'openSettings');
  device.notifications.updateState({ promptResponse: 'denied' });
  await openReminder(device);

  await setSwitch('Remind me', true);
  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('allowing notifications in Settings starts the reminder', async () => {
  const app = await enableAndDenyPermission();

  await changePermissionInSettings(app, 'granted');

  expect(screen.queryByText('Notifications are off')).toBeNull();
  expect(app.getNotifications().scheduled).toMatchObject([{ hour: 21, minute: 30 }]);
});

test('the You tab says when notifications were turned off in Settings', async () => {
  const app = await enableForOneMinuteAhead();
  await pressButton('Back');

  await changePermissionInSettings(app, 'denied');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.queryByText(/^Every evening/)).toBeNull();
});

test('a failed schedule is reported', async () => {
  await enableWithFailedSchedule();

  expect(screen.getByText("Couldn't set the reminder")).toBeOnTheScreen();
});

test('a failed schedule can be retried', async () => {
  const app = await enableWithFailedSchedule();

  await pressButton('Try again');

  expect(screen.queryByText("Couldn't set the reminder")).toBeNull();
  expect(app.getNotifications().scheduled).toHaveLength(1);
});

test('a failed cancellation can be retried', async () => {
  const app = await enableForOneMinuteAhead();
  jest.spyOn(app.notifications, 'cancelScheduled').mockRejectedValueOnce(new Error('Rejected'));
  await setSwitch('Remind me', false);

  await pressButton('Try again');

  expect(app.getNotifications().scheduled).toEqual([]);
});

test('unreadable settings replace the controls with an error', async () => {
  const device = createTestDevice();
  device.corruptStore('settings');

  await openReminder(device);

  expect(screen.getByText("Couldn't open your settings")).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});
