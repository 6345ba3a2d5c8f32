import { screen } from '@testing-library/react-native';

import { pressButton, runAction } from '@test/actions';
import { renderPlayer, startRecording } from '@test/playerActions';
import { renderApp } from '@test/renderApp';
import { openPauseSheet } from '@test/shieldActions';

const DURATION_SECONDS = 9 * 60;

async function renderPlayerWithLoadResult(loadResult) {
  const app = await renderApp();
  app.audioPlayer.setLoadResult(loadResult);
  await startRecording();
  return app;
}

test('shows the elapsed and the remaining time', async () => {
  await renderPlayer(75);

  expect(screen.getByText('1:15')).toBeOnTheScreen();
  expect(screen.getByText('−7:45')).toBeOnTheScreen();
});

test('says that the voice is synthesized', async () => {
  await renderPlayer();

  expect(screen.getByText(/^Synthesized voice/)).toBeOnTheScreen();
});

test('resumes from where it was paused', async () => {
  const app = await renderPlayer(10);

  await pressButton('Pause audio');
  await app.advanceSeconds(60);
  await pressButton('Play audio');
  await app.advanceSeconds(5);

  expect(screen.getByText('0:15')).toBeOnTheScreen();
});

test('audio continues under the Pause sheet', async () => {
  const app = await renderPlayer(10);

  await openPauseSheet(app);
  await app.advanceSeconds(5);

  expect(screen.getByRole('button', { name: 'Put it down' })).toBeOnTheScreen();
  expect(app.audioPlayer.getPositionSeconds()).toBe(15);
});

describe('skipping', () => {
  test.each([
    ['Forward 15 seconds', 60, 75],
    ['Back 15 seconds', 60, 45],
    ['Back 15 seconds', 5, 0],
  ])('"%s" moves from %i s to %i s', async (label, elapsedSeconds, expectedSeconds) => {
    const { audioPlayer } = await renderPlayer(elapsedSeconds);

    await pressButton(label);

    expect(audioPlayer.getPositionSeconds()).toBe(expectedSeconds);
  });

  test('past the end finishes the recording', async () => {
    await renderPlayer(DURATION_SECONDS - 5);

    await pressButton('Forward 15 seconds');

    expect(screen.getByText('−0:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play again' })).toBeOnTheScreen();
  });
});

describe('an interruption', () => {
  test('shows as paused', async () => {
    const { audioPlayer } = await renderPlayer();

    await runAction(audioPlayer.beginInterruption);

    expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
  });

  test('while playing ends with the recording playing', async () => {
    const { audioPlayer } = await renderPlayer();

    await runAction(audioPlayer.beginInterruption);
    await runAction(audioPlayer.endInterruption);

    expect(screen.getByRole('button', { name: 'Pause audio' })).toBeOnTheScreen();
  });

  test('while paused ends with the recording paused', async () => {
    const { audioPlayer } = await renderPlayer();
    await pressButton('Pause audio');

    await runAction(audioPlayer.beginInterruption);
    await runAction(audioPlayer.endInterruption);

    expect(screen.getByRole('button', { name: 'Play audio' })).toBeOnTheScreen();
  });
});

describe('the end of a recording', () => {
  test('clears the lock screen and plays nothing further', async () => {
    const { audioPlayer } = await renderPlayer(DURATION_SECONDS + 30);

    expect(audioPlayer.getLockScreenTitle()).toBeNull();
    expect(audioPlayer.isPlaying()).toBe(false);
  });

  test('is not announced, which could wake a VoiceOver user', async () => {
    const { accessibility } = await renderPlayer(DURATION_SECONDS);

    expect(screen.getByText(/That's the end/)).toBeOnTheScreen();
    expect(accessibility.announcements).toEqual([]);
  });

  test('offers a replay from the start', async () => {
    const app = await renderPlayer(DURATION_SECONDS);

    await pressButton('Play again');
    await app.advanceSeconds(3);

    expect(screen.getByText('0:03')).toBeOnTheScreen();
    expect(app.audioPlayer.getLockScreenTitle()).toBe('Easing anxiety');
  });
});

describe('loading', () => {
  test('marks the play button as busy', async () => {
    await renderPlayerWithLoadResult('pending');

    expect(screen.getByRole('button', { name: 'Pause audio' })).toBeBusy();
  });

  test('an error is shown and announced', async () => {
    const { accessibility } = await renderPlayerWithLoadResult('error');

    expect(screen.getByText("Couldn't play this recording")).toBeOnTheScreen();
    expect(accessibility.announcements).toEqual(["Couldn't play this recording"]);
  });

  test('"Try again" plays after an error', async () => {
    const { audioPlayer } = await renderPlayerWithLoadResult('error');
    audioPlayer.setLoadResult('success');

    await pressButton('Try again');

    expect(audioPlayer.isPlaying()).toBe(true);
  });
});
