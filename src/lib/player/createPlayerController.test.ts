import { RECORDINGS } from '@/data/recordings/recordings';
import { createFakeAudioPlayer } from '@dev/fakes/createFakeAudioPlayer';
import { createFakeClock } from '@dev/fakes/createFakeClock';
import { flushPromises } from '@test/flushPromises';

import { createPlayerController } from './createPlayerController';

const ANXIETY = RECORDINGS['easing-anxiety'];
const SLEEP = RECORDINGS['sleep-meditation'];

function createPlayer() {
  const clock = createFakeClock(new Date(0), flushPromises);
  const audioPlayer = createFakeAudioPlayer(clock);
  return { clock, audioPlayer, player: createPlayerController({ audioPlayer, clock }) };
}

async function playForSeconds(seconds) {
  const context = createPlayer();
  context.player.play(ANXIETY);
  await context.clock.advanceSeconds(seconds);
  return context;
}

describe('play', () => {
  test('must precede any call to the audio service', () => {
    const audioPlayer = { configureSession: jest.fn(), loadTrack: jest.fn() };

    createPlayerController({ audioPlayer, clock: createPlayer().clock }).stop();

    expect(audioPlayer.configureSession).not.toHaveBeenCalled();
    expect(audioPlayer.loadTrack).not.toHaveBeenCalled();
  });

  test('loads only the last of two recordings started together', async () => {
    const { player, audioPlayer } = createPlayer();

    player.play(ANXIETY);
    player.play(SLEEP);
    await flushPromises();

    expect(audioPlayer.getLockScreenTitle()).toBe(SLEEP.title);
    expect(player.state.getValue()).toEqual({ recording: SLEEP, phase: 'playing' });
  });

  test('reports an error when a load takes 10 s', async () => {
    const { player, audioPlayer, clock } = createPlayer();
    audioPlayer.setLoadResult('pending');

    player.play(ANXIETY);
    await clock.advanceSeconds(10);

    expect(player.state.getValue().phase).toBe('error');
    expect(audioPlayer.getLockScreenTitle()).toBeNull();
  });

  test('reports an error when the session cannot be configured', async () => {
    const { player, audioPlayer } = createPlayer();
    jest.spyOn(audioPlayer, 'configureSession').mockRejectedValue(new Error('setCategory failed'));

    player.play(ANXIETY);
    await flushPromises();

    expect(player.state.getValue().phase).toBe('error');
  });

  test('reports an error during an interruption', async () => {
    const { player, audioPlayer } = await playForSeconds(40);
    audioPlayer.beginInterruption();
    await flushPromises();

    player.play(ANXIETY);

    expect(player.state.getValue().phase).toBe('error');
  });

  test('resumes from the same position after an error', async () => {
    const { player, audioPlayer } = await playForSeconds(40);
    audioPlayer.beginInterruption();
    await flushPromises();
    player.play(ANXIETY);
    audioPlayer.endInterruption();

    player.play(ANXIETY);
    await flushPromises();

    expect(audioPlayer.isPlaying()).toBe(true);
    expect(audioPlayer.getPositionSeconds()).toBe(40);
  });

  test('does not change state as the position advances', async () => {
    const { player, clock } = await playForSeconds(1);
    const listener = jest.fn();
    player.state.subscribe(listener);

    await clock.advanceSeconds(30);

    expect(listener).not.toHaveBeenCalled();
  });
});

test('pause during a load prevents playback', async () => {
  const { player, audioPlayer, clock } = createPlayer();
  player.play(ANXIETY);

  player.pause();
  await clock.advanceSeconds(20);

  expect(audioPlayer.isPlaying()).toBe(false);
  expect(player.state.getValue().phase).toBe('paused');
});

describe('seekTo', () => {
  test('during a load applies when the load ends', async () => {
    const { player, audioPlayer } = createPlayer();
    player.play(ANXIETY);

    player.seekTo(120);
    await flushPromises();

    expect(audioPlayer.getPositionSeconds()).toBe(120);
  });

  test('holds the target position until the seek completes', async () => {
    const { player, audioPlayer, clock } = createPlayer();
    const { loadTrack } = audioPlayer;
    audioPlayer.loadTrack = (track, listener) => ({
      ...loadTrack(track, listener),
      seekTo: () => new Promise(() => {}),
    });
    player.play(ANXIETY);
    await flushPromises();

    player.seekTo(300);
    await clock.advanceSeconds(2);

    expect(player.positionSeconds.getValue()).toBe(300);
  });

  test('after the end sets where play resumes', async () => {
    const { player, audioPlayer } = await playForSeconds(ANXIETY.durationSec);

    player.seekTo(200);
    player.play(ANXIETY);
    await flushPromises();

    expect(audioPlayer.getPositionSeconds()).toBe(200);
  });
});

describe('stop', () => {
  test('ends the audio and clears the lock screen', async () => {
    const { player, audioPlayer } = await playForSeconds(5);

    player.stop();

    expect(audioPlayer.isPlaying()).toBe(false);
    expect(audioPlayer.getLockScreenTitle()).toBeNull();
  });

  test('during a load leaves no track or timeout', async () => {
    const { player, audioPlayer, clock } = createPlayer();
    player.play(ANXIETY);

    player.stop();
    await flushPromises();

    expect(audioPlayer.getLockScreenTitle()).toBeNull();
    expect(clock.getPendingTimeoutCount()).toBe(0);
  });
});
