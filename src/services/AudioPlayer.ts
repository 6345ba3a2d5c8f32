export interface AudioTrack {
  title: string;
  durationSec: number;
  /** Path of a bundled file, relative to the project root. */
  assetPath: string;
}

export interface PlaybackStatus {
  phase: 'playing' | 'paused' | 'finished' | 'error';
  positionSeconds: number;
}

export type PlaybackListener = (status: PlaybackStatus) => void;

/** One loaded track. It owns the lock-screen controls until it is released. */
export interface Playback {
  /** Throws if the audio session cannot be activated, as during a phone call. */
  play: () => void;
  pause: () => void;
  seekTo: (positionSeconds: number) => Promise<void>;
  /** Stops the audio, clears the lock-screen controls and removes the listener. */
  release: () => void;
}

export interface AudioPlayer {
  /** Allows playback in the background and in silent mode. Must resolve before `loadTrack`. */
  configureSession: () => Promise<void>;
  /**
   * Loads `track` without playing it. The first status is asynchronous: `paused` or `error`. Later
   * ones include changes made by the lock screen, an interruption or a headphone disconnection.
   */
  loadTrack: (track: AudioTrack, listener: PlaybackListener) => Playback;
}
