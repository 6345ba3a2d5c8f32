import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import deepRestAsset from '../../../assets/recordings/deep-rest.m4a';
import easingAnxietyAsset from '../../../assets/recordings/easing-anxiety.m4a';
import sleepMeditationAsset from '../../../assets/recordings/sleep-meditation.m4a';
import type {
  AudioPlayer,
  AudioTrack,
  Playback,
  PlaybackListener,
  PlaybackStatus,
} from '../AudioPlayer';

// Metro bundles only the assets that a module imports statically.
const ASSETS_BY_PATH: Record<string, number> = {
  'assets/recordings/deep-rest.m4a': deepRestAsset,
  'assets/recordings/sleep-meditation.m4a': sleepMeditationAsset,
  'assets/recordings/easing-anxiety.m4a': easingAnxietyAsset,
};

export function createDeviceAudioPlayer(): AudioPlayer {
  return { configureSession, loadTrack };
}

function configureSession(): Promise<void> {
  // iOS shows lock-screen controls only for a session that does not mix with other audio.
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

function loadTrack({ assetPath, title }: AudioTrack, listener: PlaybackListener): Playback {
  const asset = ASSETS_BY_PATH[assetPath];
  if (asset === undefined) {
    throw new RangeError(`assetPath must name a bundled file, received ${assetPath}`);
  }

  // By default expo-audio deactivates the session at a pause or at the end and notifies other
  // apps, which lets an interrupted podcast resume after the sleep meditation.
  const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    const phase = getPhase(status, player.paused);
    if (phase) listener({ phase, positionSeconds: status.currentTime });
  });
  player.setActiveForLockScreen(
    true,
    { title, artist: 'Ajar' },
    { showSeekBackward: true, showSeekForward: true },
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default tolerances are infinite.
    seekTo: (positionSeconds) => player.seekTo(positionSeconds, 0, 0),
    release: () => {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.release();
    },
  };
}

/** Returns null while the track loads. `status.playing` is unused: buffering makes it false. */
function getPhase(status: AudioStatus, isPaused: boolean): PlaybackStatus['phase'] | null {
  if (status.error) return 'error';
  if (status.didJustFinish) return 'finished';
  if (!status.isLoaded) return null;
  return isPaused ? 'paused' : 'playing';
}
