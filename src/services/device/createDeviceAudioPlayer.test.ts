import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { RECORDINGS } from '@/data/recordings/recordings';

import { createDeviceAudioPlayer } from './createDeviceAudioPlayer';

// expo-audio needs its native module at import.
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('../../../assets/recordings/deep-rest.m4a', () => 1);
jest.mock('../../../assets/recordings/sleep-meditation.m4a', () => 2);
jest.mock('../../../assets/recordings/easing-anxiety.m4a', () => 3);

const NATIVE_METHODS = [
  'play',
  'pause',
  'seekTo',
  'setActiveForLockScreen',
  'clearLockScreenControls',
  'release',
];

const LOADED_STATUS = {
  isLoaded: true,
  playing: false,
  didJustFinish: false,
  error: null,
  currentTime: 12.5,
};

function loadTrack(track = RECORDINGS['easing-anxiety']) {
  const nativeCalls = [];
  const nativeListeners = new Map();
  const nativePlayer = {
    paused: true,
    addListener: (eventName, nativeListener) => {
      nativeListeners.set(eventName, nativeListener);
      return { remove: () => nativeListeners.delete(eventName) };
    },
  };
  for (const method of NATIVE_METHODS) {
    nativePlayer[method] = (...values) => nativeCalls.push([method, ...values]);
  }
  createAudioPlayer.mockReturnValue(nativePlayer);
  const listener = jest.fn();
  const playback = createDeviceAudioPlayer().loadTrack(track, listener);
  const loadCalls = nativeCalls.splice(0);
  const emitStatus = (changes) =>
    nativeListeners.get('playbackStatusUpdate')?.({ ...LOADED_STATUS, ...changes });
  return { playback, listener, nativePlayer, loadCalls, nativeCalls, emitStatus };
}

beforeEach(() => jest.clearAllMocks());

test('creating the adapter calls nothing native', () => {
  createDeviceAudioPlayer();

  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).not.toHaveBeenCalled();
});

test('configureSession sets the whole audio mode in one call', async () => {
  await createDeviceAudioPlayer().configureSession();

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }],
  ]);
});

test.each([
  ['deep-rest', 1],
  ['sleep-meditation', 2],
  ['easing-anxiety', 3],
])('loadTrack creates a player for the asset of %s', (recordingId, expectedAssetId) => {
  loadTrack(RECORDINGS[recordingId]);

  expect(createAudioPlayer.mock.calls).toEqual([
    [expectedAssetId, { keepAudioSessionActive: true }],
  ]);
});

test('loadTrack rejects an assetPath that is not bundled', () => {
  expect(() => loadTrack({ assetPath: 'missing.m4a' })).toThrow(
    'assetPath must name a bundled file, received missing.m4a',
  );
});

test('loadTrack activates the lock screen without playing', () => {
  const { loadCalls } = loadTrack();

  expect(loadCalls).toEqual([
    [
      'setActiveForLockScreen',
      true,
      { title: 'Easing anxiety', artist: 'Ajar' },
      { showSeekBackward: true, showSeekForward: true },
    ],
  ]);
});

test.each(['play', 'pause'])('%s makes one native call', (method) => {
  const { playback, nativeCalls } = loadTrack();

  playback[method]();

  expect(nativeCalls).toEqual([[method]]);
});

test('seekTo uses zero tolerances', async () => {
  const { playback, nativeCalls } = loadTrack();

  await playback.seekTo(90);

  expect(nativeCalls).toEqual([['seekTo', 90, 0, 0]]);
});

test('release pauses and clears the lock screen before it frees the player', () => {
  const { playback, nativeCalls } = loadTrack();

  playback.release();

  expect(nativeCalls).toEqual([['pause'], ['clearLockScreenControls'], ['release']]);
});

test('release removes the listener', () => {
  const { playback, listener, emitStatus } = loadTrack();

  playback.release();
  emitStatus({});

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['a loaded track', 'paused', true, {}],
  ['a playing track', 'playing', false, { playing: true }],
  ['a buffering track', 'playing', false, { playing: false }],
  ['the end of a track', 'finished', true, { didJustFinish: true }],
  ['an unreadable track', 'error', true, { isLoaded: false, error: 'Cannot Open' }],
])('reports %s as %s', (_description, phase, isPaused, statusChanges) => {
  const { nativePlayer, listener, emitStatus } = loadTrack();
  nativePlayer.paused = isPaused;

  emitStatus(statusChanges);

  expect(listener.mock.calls).toEqual([[{ phase, positionSeconds: 12.5 }]]);
});

test('reports no status before the track has loaded', () => {
  const { listener, emitStatus } = loadTrack();

  emitStatus({ isLoaded: false });

  expect(listener).not.toHaveBeenCalled();
});
