import { screen } from '@testing-library/react-native';
import { secondsInDay } from 'date-fns/constants';

import { pressButton, typeText } from '@test/actions';
import { skipWelcome } from '@test/onboardingActions';
import { startRecording } from '@test/playerActions';
import { createPopulatedDevice, expectNoData } from '@test/populatedDevice';
import { launchApp } from '@test/renderApp';
import { deleteAllData, openDeleteDataSheet } from '@test/youActions';

const FIELD_LABEL = 'Type DELETE to confirm';

function launchPopulatedApp() {
  return launchApp(createPopulatedDevice());
}

function getDeleteButton() {
  return screen.getByRole('button', { name: 'Delete all my data' });
}

test('removes every key, shield, token and notification', async () => {
  const app = await launchPopulatedApp();

  await deleteAllData();

  expectNoData(app);
});

test('shows onboarding again', async () => {
  await launchPopulatedApp();

  await deleteAllData();

  expect(screen.getByRole('heading', { name: 'A pause, never a lock.' })).toBeOnTheScreen();
});

test.each([
  [['Pause tab'], 'No apps chosen yet'],
  [['Journal tab'], 'Nothing written yet'],
  [['You tab', 'Instead List'], 'Add one small thing'],
  [['You tab', 'Patterns'], 'Not enough yet to see a pattern.'],
  [['You tab', 'Privacy & data', 'Pause history'], 'Nothing here for now'],
])('afterwards %j shows "%s"', async (buttonNames, expectedText) => {
  await launchPopulatedApp();
  await deleteAllData();
  await skipWelcome();
  await pressButton('Not now');

  for (const name of buttonNames) await pressButton(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('nothing returns after a day and a relaunch', async () => {
  const app = await launchPopulatedApp();
  await deleteAllData();

  await app.setAppStatus('background');
  await app.advanceSeconds(secondsInDay);
  await app.setAppStatus('active');
  await app.relaunchApp();

  expectNoData(app);
});

test('stops the audio and clears the lock screen', async () => {
  const { audioPlayer } = await launchPopulatedApp();
  await startRecording('Sleep meditation');
  await pressButton('Close');
  expect(audioPlayer.isPlaying()).toBe(true);

  await deleteAllData();

  expect(audioPlayer.isPlaying()).toBe(false);
  expect(audioPlayer.getLockScreenTitle()).toBeNull();
});

test.each(['delete', ' Delete\r\n', 'DE LETE'])('accepts %j as confirmation', async (text) => {
  await launchPopulatedApp();
  await openDeleteDataSheet();

  await typeText(FIELD_LABEL, text);

  expect(getDeleteButton()).toBeEnabled();
});

test.each(['', 'delet', "don't delete"])('rejects %j as confirmation', async (text) => {
  await launchPopulatedApp();
  await openDeleteDataSheet();

  await typeText(FIELD_LABEL, text);

  expect(getDeleteButton()).toBeDisabled();
});

test('"Keep my data" closes the sheet and changes nothing', async () => {
  const { storage } = await launchPopulatedApp();
  const expectedValues = new Map(storage.values);
  await openDeleteDataSheet();
  await typeText(FIELD_LABEL, 'DELETE');

  await pressButton('Keep my data');

  expect(screen.queryByText('Delete all my data?')).toBeNull();
  expect(storage.values).toEqual(expectedValues);
});
