import { screen } from '@testing-library/react-native';

import { getBreathCount, sampleEachSecond, stepSeconds } from '@test/practiceActions';
import { renderApp } from '@test/renderApp';
import { openPauseSheet, pressShieldButton } from '@test/shieldActions';

async function startBreath() {
  const app = await renderApp();
  await openPauseSheet(app);
  return app;
}

test('counts 4 s in and 6 s out', async () => {
  const app = await startBreath();

  expect(await sampleEachSecond(app, 10, getBreathCount)).toEqual([1, 2, 3, 4, 1, 2, 3, 4, 5, 6]);
});

test('rests after one breath', async () => {
  const app = await startBreath();

  await app.advanceSeconds(10);

  expect(screen.getByText('Breathe normally', { hidden: true })).toBeOnTheScreen();
  expect(screen.queryByTestId('breath-count', { hidden: true })).toBeNull();
});

test('announces each phase once', async () => {
  const app = await startBreath();

  await stepSeconds(app, 10);

  expect(app.accessibility.announcements).toEqual([
    'Breathe in',
    'Breathe out',
    'Breathe normally',
  ]);
});

test('continues from the same count after 20 s in the background', async () => {
  const app = await startBreath();
  await app.advanceSeconds(2);

  await app.setAppStatus('background');
  await app.advanceSeconds(20);
  await app.setAppStatus('active');
  await app.advanceSeconds(1);

  expect(getBreathCount()).toBe(4);
});

test('starts only when the app becomes active', async () => {
  const app = await renderApp();
  await pressShieldButton(app, 'primary');

  await app.advanceSeconds(7);
  await app.setAppStatus('active');

  expect(getBreathCount()).toBe(1);
  expect(app.accessibility.announcements).toEqual(['Breathe in']);
});
