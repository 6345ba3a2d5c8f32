import { screen } from '@testing-library/react-native';

import { pressButton, runAction } from '@test/actions';
import { createTestDevice, type TestDevice } from '@test/createTestDevice';
import { completeOnboarding } from '@test/onboardingActions';
import { startBreathe } from '@test/practiceActions';
import { launchApp, renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

import appConfig from '../../app.config';

const FIRST_HEADINGS = {
  stuck: 'Notice where you are',
  urge: 'How strong is the urge right now?',
  breathe: 'Pick a rhythm',
};

function openLink(device: TestDevice, id: string) {
  device.linking.openUrl(`ajar://${id}`);
}

function selectQuickAction(device: TestDevice, id: string) {
  device.quickActions.selectAction(id);
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

describe.each([
  ['a link', openLink],
  ['a quick action', selectQuickAction],
])('%s', (_description, requestPractice) => {
  test.each(Object.entries(FIRST_HEADINGS))('opens %s from a cold start', async (id, heading) => {
    const device = createTestDevice();
    requestPractice(device, id);

    await launchApp(device);

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test.each(Object.entries(FIRST_HEADINGS))('opens %s from a warm start', async (id, heading) => {
    const app = await renderApp();
    await app.setAppStatus('background');

    await runAction(() => requestPractice(app, id));
    await app.setAppStatus('active');

    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test('with an unknown id opens Pause home', async () => {
    const device = createTestDevice();
    requestPractice(device, 'journal');

    await launchApp(device);

    expect(getHeading('Pause')).toBeOnTheScreen();
  });

  test('is discarded before onboarding ends', async () => {
    const device = createTestDevice({ isFreshInstall: true });
    requestPractice(device, 'breathe');

    await completeOnboarding(await launchApp(device));

    expect(getHeading('Pause')).toBeOnTheScreen();
  });
});

test('the app config declares a quick action for each practice', () => {
  const iosActions = Object.keys(FIRST_HEADINGS).map((id) => expect.objectContaining({ id }));

  expect(appConfig.plugins).toContainEqual(['expo-quick-actions', { iosActions }]);
});

test.each(Object.keys(FIRST_HEADINGS))('ajar://%s stores nothing', async (id) => {
  const app = await renderApp();
  const initialValues = new Map(app.storage.values);

  await runAction(() => openLink(app, id));
  await pressButton('Close');

  expect(app.storage.values).toEqual(initialValues);
});

test.each(['Ajar://Urge', ' ajar://urge/\n', 'ajar:urge'])('%j opens Urge Wave', async (url) => {
  const { linking } = await renderApp();

  await runAction(() => linking.openUrl(url));

  expect(getHeading(FIRST_HEADINGS.urge)).toBeOnTheScreen();
});

test('Close leads to Pause home after a cold start from a link', async () => {
  const device = createTestDevice();
  openLink(device, 'stuck');
  await launchApp(device);

  await pressButton('Close');

  expect(getHeading('Pause')).toBeOnTheScreen();
});

test('a link closes the Pause sheet', async () => {
  const app = await renderApp();
  await openPauseSheet(app);

  await runAction(() => openLink(app, 'stuck'));

  expect(getHeading(FIRST_HEADINGS.stuck)).toBeOnTheScreen();
});

test('a link to another practice ends the running one', async () => {
  const app = await renderApp();
  await startBreathe();

  await runAction(() => openLink(app, 'urge'));

  expect(app.keepAwake.isActive()).toBe(false);
});

test('a link to the running practice keeps its progress', async () => {
  const app = await renderApp();
  await startBreathe('Box', '1 min');
  await app.advanceSeconds(10);

  await runAction(() => openLink(app, 'breathe'));

  expect(screen.getByText('0:50 left')).toBeOnTheScreen();
});

test('a link to a practice that was left on its ending restarts it', async () => {
  const app = await renderApp();
  await startBreathe('Box', '1 min');
  await app.advanceSeconds(60);
  await app.setAppStatus('background');

  await runAction(() => openLink(app, 'breathe'));

  expect(getHeading(FIRST_HEADINGS.breathe)).toBeOnTheScreen();
});

test('a link to stuck scrolling replaces an unfinished run with a new one', async () => {
  const app = await renderApp();
  await pressButton("I'm stuck scrolling");
  await pressButton('Next');

  await runAction(() => openLink(app, 'stuck'));
  await pressButton('Next');

  expect(app.readStore('pauseEvents')).toHaveLength(2);
});
