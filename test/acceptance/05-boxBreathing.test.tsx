import { screen } from '@testing-library/react-native';

import { getBreathCount, sampleEachSecond, startBreathe } from '@test/practiceActions';
import { renderApp } from '@test/renderApp';

function getCue() {
  return screen.getByText(/^(Breathe (in|out|normally)|Hold)$/).props.children;
}

test('the visible count of Box runs 4-4-4-4', async () => {
  const app = await renderApp();
  await startBreathe('Box');

  const frames = await sampleEachSecond(app, 17, () => `${getCue()} ${getBreathCount()}`);

  expect(frames).toEqual([
    ...['Breathe in 1', 'Breathe in 2', 'Breathe in 3', 'Breathe in 4'],
    ...['Hold 1', 'Hold 2', 'Hold 3', 'Hold 4'],
    ...['Breathe out 1', 'Breathe out 2', 'Breathe out 3', 'Breathe out 4'],
    ...['Hold 1', 'Hold 2', 'Hold 3', 'Hold 4'],
    'Breathe in 1',
  ]);
});

test.each([
  ['Box', 1, 'Breathe out'],
  ['Box', 3, 'Breathe normally'],
  ['Box', 5, 'Breathe out'],
  ['Longer exhale', 1, 'Breathe out'],
  ['Longer exhale', 3, 'Breathe out'],
  ['Longer exhale', 5, 'Breathe out'],
  ['Even', 1, 'Breathe out'],
  ['Even', 3, 'Breathe out'],
  ['Even', 5, 'Breathe out'],
])('%s ends at exactly %i min, after "%s"', async (patternName, minutes, expectedLastCue) => {
  const app = await renderApp();
  await startBreathe(patternName, `${minutes} min`);

  await app.advanceSeconds(minutes * 60 - 0.125);
  expect(getCue()).toBe(expectedLastCue);

  await app.advanceSeconds(0.125);
  expect(screen.getByText('Let the count go.')).toBeOnTheScreen();
});
