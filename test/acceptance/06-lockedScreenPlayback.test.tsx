import { screen } from '@testing-library/react-native';

import { runAction } from '@test/actions';
import { renderPlayer, startRecording } from '@test/playerActions';
import { renderApp } from '@test/renderApp';

test('audio continues while the screen is locked', async () => {
  const app = await renderPlayer();

  await app.setAppStatus('background');
  await app.advanceSeconds(90);

  expect(app.audioPlayer.isPlaying()).toBe(true);
  expect(app.audioPlayer.getPositionSeconds()).toBe(90);
});

test('a pause from the lock screen shows in the Player', async () => {
  const app = await renderPlayer(90);
  await app.setAppStatus('background');

  await runAction(() => app.audioPlayer.sendLockScreenCommand('pause'));
  await app.advanceSeconds(30);
  await app.setAppStatus('active');

  expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
  expect(screen.getByText('1:30')).toBeOnTheScreen();
});

test('storage receives no write from the start of a recording to its end', async () => {
  const app = await renderApp();
  const setItem = jest.spyOn(app.storage, 'setItem');
  const multiRemove = jest.spyOn(app.storage, 'multiRemove');

  await startRecording();
  await app.setAppStatus('background');
  await runAction(() => app.audioPlayer.sendLockScreenCommand('pause'));
  await runAction(() => app.audioPlayer.sendLockScreenCommand('play'));
  await app.advanceSeconds(9 * 60);
  await app.setAppStatus('active');

  expect(screen.getByRole('button', { name: 'Play again' })).toBeOnTheScreen();
  expect(setItem).not.toHaveBeenCalled();
  expect(multiRemove).not.toHaveBeenCalled();
});
