import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '@test/actions';
import { renderPlayer } from '@test/playerActions';
import { deleteAllData } from '@test/youActions';

async function renderMiniPlayer() {
  const app = await renderPlayer(60);
  await pressButton('Close');
  return app;
}

test('counts down on every tab while the recording keeps playing', async () => {
  const app = await renderMiniPlayer();

  await openTab('Pause');
  await app.advanceSeconds(120);

  expect(screen.getByText('6 min left')).toBeOnTheScreen();
});

test('leads back to the Player without resuming a paused recording', async () => {
  const { audioPlayer } = await renderMiniPlayer();
  await pressButton('Pause audio');

  await pressButton('Easing anxiety, 8 min left');

  expect(screen.getByText('1:00')).toBeOnTheScreen();
  expect(audioPlayer.isPlaying()).toBe(false);
});

test.each([
  ['"Stop audio"', () => pressButton('Stop audio')],
  ['the end of the recording', (app) => app.advanceSeconds(8 * 60)],
  ['a relaunch', (app) => app.relaunchApp()],
  ['deleting all data', () => deleteAllData()],
])('%s leaves no bar and no lock-screen controls', async (_description, endPlayback) => {
  const app = await renderMiniPlayer();

  await endPlayback(app);

  expect(screen.queryByRole('button', { name: 'Stop audio' })).toBeNull();
  expect(app.audioPlayer.getLockScreenTitle()).toBeNull();
});
