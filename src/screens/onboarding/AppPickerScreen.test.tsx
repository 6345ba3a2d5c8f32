import { screen } from '@testing-library/react-native';

import { pressButton, selectRadio } from '@test/actions';
import { buildUnlock, TOKEN_REF } from '@test/builders';
import { pickApps } from '@test/onboardingActions';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

async function openAppPicker(options = {}) {
  const app = await renderApp(options);
  await pressButton('Edit apps');
  return app;
}

function buildAppTokenRefs(count) {
  return Array.from({ length: count }, (_, index) => `app:${index}`);
}

test.each([
  [['app:a'], '1 app chosen'],
  [['category:a'], '1 category chosen'],
  [['app:a', 'category:a', 'category:b'], '1 app and 2 categories chosen'],
  [['app:a', 'app:b', 'category:a'], '2 apps and 1 category chosen'],
])('the selection %j reads "%s"', async (tokenRefs, expectedText) => {
  await pickApps(await openAppPicker(), tokenRefs);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('cancelling the system picker keeps the selection', async () => {
  await pickApps(await openAppPicker(), null);

  expect(screen.getByText('2 apps chosen')).toBeOnTheScreen();
});

test('confirming to leave without Save keeps the saved selection', async () => {
  await pickApps(await openAppPicker(), ['app:other']);

  await pressButton('Back');
  await pressButton('Leave');

  expect(screen.getByText('Pauses on for 2 apps')).toBeOnTheScreen();
});

test('declining to leave keeps the unsaved selection', async () => {
  await pickApps(await openAppPicker(), ['app:other']);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByText('1 app chosen')).toBeOnTheScreen();
});

test('saving an empty selection removes the shields', async () => {
  const app = await openAppPicker();
  await pickApps(app, []);

  await pressButton('Save');

  expect(screen.getByText('No apps chosen yet')).toBeOnTheScreen();
  expect(app.screenTime.isShielded(TOKEN_REF)).toBe(false);
});

test('50 apps can be saved', async () => {
  await pickApps(await openAppPicker(), buildAppTokenRefs(50));

  await pressButton('Save');

  expect(screen.getByText('Pauses on for 50 apps')).toBeOnTheScreen();
});

test('51 apps are refused with a suggestion to choose a category', async () => {
  await pickApps(await openAppPicker(), buildAppTokenRefs(51));

  expect(screen.getByText(/Choose a whole category/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('editing keeps an active Unlock', async () => {
  const app = await openAppPicker({ screenTimeState: { unlocks: [buildUnlock()] } });
  await pickApps(app, [TOKEN_REF, 'app:new']);

  await pressButton('Save');

  expect(app.screenTime.state.getValue().shieldedTokenRefs).toEqual(['app:new']);
});

test('editing leaves pausing off', async () => {
  await pickApps(await openAppPicker({ settings: { pausingEnabled: false } }), ['app:new']);

  await pressButton('Save');

  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('the saved default duration is preselected on the sheet', async () => {
  const app = await openAppPicker();
  await selectRadio('10 min');
  await pressButton('Save');

  await openPauseSheet(app);

  expect(screen.getByRole('button', { name: 'Open for 10 min' })).toBeOnTheScreen();
});

test('a picker that cannot be presented shows a message', async () => {
  const { screenTime } = await openAppPicker();
  jest.spyOn(screenTime, 'presentPicker').mockRejectedValue(new Error('Native failure'));

  await pressButton('Change apps');

  expect(screen.getByText("Couldn't open the list of apps. Try again.")).toBeOnTheScreen();
});
