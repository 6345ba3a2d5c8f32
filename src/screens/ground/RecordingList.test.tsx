import { screen, within } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/actions';
import { renderPlayer } from '@test/playerActions';
import { renderApp } from '@test/renderApp';

function getRow(title) {
  return within(screen.getByLabelText(title));
}

test.each([
  ['Non-Sleep Deep Rest', '26 min'],
  ['Sleep meditation', '16 min'],
  ['Easing anxiety', '9 min'],
])('lists %s as %s', async (title, expectedDuration) => {
  await renderApp();

  await openTab('Ground');

  expect(getRow(title).getByText(expectedDuration)).toBeOnTheScreen();
});

test('another recording replaces the current one, from its start', async () => {
  const app = await renderPlayer(60);
  await pressButton('Close');

  await pressButton('Sleep meditation');
  await app.advanceSeconds(2);

  expect(app.audioPlayer.getLockScreenTitle()).toBe('Sleep meditation');
  expect(screen.getByText('−15:58')).toBeOnTheScreen();
});

test('the row of the playing recording opens it without restarting', async () => {
  await renderPlayer(60);
  await pressButton('Close');

  await pressButton('9 min · Playing');

  expect(screen.getByText('1:00')).toBeOnTheScreen();
});

test('marks the row of the playing recording', async () => {
  await renderPlayer();

  await pressButton('Close');

  expect(getRow('Easing anxiety').getByText('9 min · Playing')).toBeOnTheScreen();
});
