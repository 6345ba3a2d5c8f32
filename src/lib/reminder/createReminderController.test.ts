import fc from 'fast-check';

import { createTestDevice } from '@test/createTestDevice';
import { flushPromises } from '@test/flushPromises';

import { createStores } from '@/lib/storage/createStores';
import { parseClockTime } from '@/lib/time/clockTime';

import { createReminderController } from './createReminderController';

const REMINDER = {
  identifier: 'wind-down',
  body: 'Time to start winding down.',
  hour: 21,
  minute: 30,
};

function createDevice({ windDownEnabled = true, ...notificationsState } = {}) {
  const device = createTestDevice({ settings: { windDownEnabled } });
  device.notifications.updateState({ permission: 'granted', ...notificationsState });
  return device;
}

async function startController(device) {
  const { stores } = createStores(device.storage);
  await stores.settings.load();
  const reminder = createReminderController(device, stores);
  await flushPromises();
  return {
    reminder,
    getSettings: () => stores.settings.getValue().data,
    setTime: async (windDownTime) => {
      await stores.settings.update((settings) => ({ ...settings, windDownTime }));
      await flushPromises();
    },
  };
}

function getScheduled(device) {
  return device.notifications.state.getValue().scheduled;
}

test('schedules a missing reminder at launch', async () => {
  const device = createDevice();

  await startController(device);

  expect(getScheduled(device)).toEqual([REMINDER]);
});

test('cancels a disabled reminder at launch', async () => {
  const device = createDevice({ windDownEnabled: false, scheduled: [REMINDER] });

  await startController(device);

  expect(getScheduled(device)).toEqual([]);
});

test('does not request the permission at launch', async () => {
  const { reminder } = await startController(createDevice({ permission: 'undetermined' }));

  expect(reminder.fault.getValue()).toBe('permissionUndetermined');
});

test('leaves the reminder pending while the settings are unreadable', async () => {
  const device = createDevice({ scheduled: [REMINDER] });
  device.corruptStore('settings');

  await startController(device);

  expect(getScheduled(device)).toEqual([REMINDER]);
});

test('does not reschedule an unchanged reminder on foreground', async () => {
  const device = createDevice();
  await startController(device);
  const scheduleDaily = jest.spyOn(device.notifications, 'scheduleDaily');

  device.appState.setStatus('background');
  device.appState.setStatus('active');
  await flushPromises();

  expect(scheduleDaily).not.toHaveBeenCalled();
});

test('cancels the earlier time if the new time cannot be scheduled', async () => {
  const device = createDevice();
  const { setTime } = await startController(device);
  jest.spyOn(device.notifications, 'scheduleDaily').mockRejectedValue(new Error('Rejected'));

  await setTime('22:00');

  expect(getScheduled(device)).toEqual([]);
});

test('reports a rejected permission request', async () => {
  const device = createDevice({ windDownEnabled: false, permission: 'undetermined' });
  const { reminder } = await startController(device);
  jest.spyOn(device.notifications, 'requestPermission').mockRejectedValue(new Error('Rejected'));

  reminder.setEnabled(true);
  await flushPromises();

  expect(reminder.fault.getValue()).toBe('permissionUndetermined');
});

test('drops a queued change on stop', async () => {
  const device = createDevice({ windDownEnabled: false });
  const { reminder } = await startController(device);

  reminder.setEnabled(true);
  await reminder.stop();
  await flushPromises();

  expect(getScheduled(device)).toEqual([]);
});

test('the pending notifications match the settings after any changes and latencies', async () => {
  const changeArbitrary = fc.record({
    value: fc.constantFrom(true, false, '00:00', '12:00', '22:15'),
    delaySeconds: fc.nat(3),
  });
  const latenciesArbitrary = fc.infiniteStream(fc.nat(5000));

  await fc.assert(
    fc.asyncProperty(fc.array(changeArbitrary), latenciesArbitrary, async (changes, latencies) => {
      const device = createDevice({ windDownEnabled: false, permission: 'undetermined' });
      for (const name of [
        'getPermission',
        'requestPermission',
        'scheduleDaily',
        'cancelScheduled',
      ]) {
        const callFake = device.notifications[name];
        device.notifications[name] = async (argument) => {
          await new Promise((resolve) =>
            device.clock.scheduleTimeout(resolve, latencies.next().value),
          );
          return callFake(argument);
        };
      }
      const { reminder, getSettings, setTime } = await startController(device);

      for (const { value, delaySeconds } of changes) {
        if (typeof value === 'boolean') reminder.setEnabled(value);
        else await setTime(value);
        await device.clock.advanceSeconds(delaySeconds);
      }
      await device.clock.advanceSeconds(600);

      const { windDownEnabled, windDownTime } = getSettings();
      const expected = windDownEnabled ? [{ ...REMINDER, ...parseClockTime(windDownTime) }] : [];
      expect(getScheduled(device)).toEqual(expected);
    }),
    { seed: 1, numRuns: 100 },
  );
});
