import { screen } from '@testing-library/react-native';

import { dismissSheet, pressButton, runAction } from '@test/actions';
import { TOKEN_REF } from '@test/builders';
import { deferNextCall } from '@test/deferNextCall';
import { createPopulatedDevice, expectNoData } from '@test/populatedDevice';
import { launchApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';
import { deleteAllData, openYouRow, setReminderTime } from '@test/youActions';

const FAILURE_TITLE = "Couldn't delete everything";

const STEPS = [
  ['screenTime', 'clearSharedState'],
  ['storage', 'multiRemove'],
  ['notifications', 'removeAll'],
];

async function deleteWithFailedStep(serviceName, methodName) {
  const app = await launchApp(createPopulatedDevice());
  jest.spyOn(app[serviceName], methodName).mockRejectedValueOnce(new Error('Rejected'));
  await deleteAllData();
  return app;
}

async function changeReminderTime() {
  await openYouRow('Wind-down reminder');
  await setReminderTime(22, 0);
  await pressButton('Back');
}

test('clears the shields and App Group, then the stores, then the notifications', async () => {
  const app = await launchApp(createPopulatedDevice());
  const spies = STEPS.map(([serviceName, methodName]) => jest.spyOn(app[serviceName], methodName));

  await deleteAllData();

  const [first, second, third] = spies.map((spy) => spy.mock.invocationCallOrder[0]);
  expect(first).toBeLessThan(second);
  expect(second).toBeLessThan(third);
});

describe.each(STEPS)('when %s.%s fails', (serviceName, methodName) => {
  test('the failure is reported', async () => {
    await deleteWithFailedStep(serviceName, methodName);

    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
  });

  test('no app stays shielded', async () => {
    const { screenTime } = await deleteWithFailedStep(serviceName, methodName);

    expect(screenTime.isShielded(TOKEN_REF)).toBe(false);
  });

  test('"Try again" finishes the deletion', async () => {
    const app = await deleteWithFailedStep(serviceName, methodName);

    await pressButton('Try again');

    expectNoData(app);
    expect(screen.getByText('A pause, never a lock.')).toBeOnTheScreen();
  });
});

test('a hung clearSharedState is reported after its timeout', async () => {
  const app = await launchApp(createPopulatedDevice());
  deferNextCall(app.screenTime, 'clearSharedState');
  await deleteAllData();

  await app.advanceSeconds(3);

  expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
});

test('"Not now" returns to the app with the data that remains', async () => {
  await deleteWithFailedStep('storage', 'multiRemove');

  await pressButton('Not now');
  await openYouRow('Patterns');

  expect(screen.getByText('You put the phone down 5 of 5 times.')).toBeOnTheScreen();
});

test('a reminder that removeAll failed to remove is cancelled at the next launch', async () => {
  const app = await deleteWithFailedStep('notifications', 'removeAll');

  await app.relaunchApp();

  expect(app.notifications.state.getValue().scheduled).toEqual([]);
});

test('progress is shown until the last step ends', async () => {
  const app = await launchApp(createPopulatedDevice());
  deferNextCall(app.notifications, 'removeAll');

  await deleteAllData();

  expect(screen.getByText('Deleting your data')).toBeOnTheScreen();
});

test.each([
  ['storage', 'setItem'],
  ['notifications', 'scheduleDaily'],
])('a pending %s.%s restores nothing', async (serviceName, methodName) => {
  const app = await launchApp(createPopulatedDevice());
  const resumeCall = deferNextCall(app[serviceName], methodName);
  await changeReminderTime();

  await deleteAllData();
  await runAction(resumeCall);

  expectNoData(app);
});

test('a failed write is not retried afterwards', async () => {
  const app = await launchApp(createPopulatedDevice());
  const setItem = jest.spyOn(app.storage, 'setItem').mockRejectedValue(new Error('Rejected'));
  await changeReminderTime();
  await deleteAllData();

  setItem.mockRestore();
  await app.setAppStatus('background');

  expectNoData(app);
  expect(screen.queryByText("Couldn't save. Try again.")).toBeNull();
});

test('an unanswered pause is not recorded as dismissed afterwards', async () => {
  const app = await launchApp(createPopulatedDevice());
  await openPauseSheet(app);
  await dismissSheet();

  await deleteAllData();
  await app.advanceSeconds(120);

  expectNoData(app);
});
