import type {
  AudioPlayer,
  AudioTrack,
  PlaybackListener,
  PlaybackStatus,
} from '@/services/AudioPlayer';
import type { CancelTimeout, Clock } from '@/services/Clock';

type LoadResult = 'success' | 'error' | 'pending';

export interface FakeAudioPlayer extends AudioPlayer {
  isPlaying: () => boolean;
  getPositionSeconds: () => number;
  /** Null when the lock screen shows no controls. */
  getLockScreenTitle: () => string | null;
  /** Applies to every later `loadTrack`. A `pending` load never reports a status. */
  setLoadResult: (result: LoadResult) => void;
  sendLockScreenCommand: (command: 'play' | 'pause') => void;
  /** Pauses as a phone call does. `play` throws until `endInterruption`. */
  beginInterruption: () => void;
  /** Resumes only a track that `beginInterruption` paused, as expo-audio's native code does. */
  endInterruption: () => void;
}

interface LoadedTrack {
  track: AudioTrack;
  listener: PlaybackListener;
  status: PlaybackStatus;
  shouldResumeAfterInterruption: boolean;
}

export function createFakeAudioPlayer(clock: Clock): FakeAudioPlayer {
  let loadedTrack: LoadedTrack | null = null;
  let loadResult: LoadResult = 'success';
  let isInterrupted = false;
  let cancelTick: CancelTimeout | null = null;

  /** Resolves after the listener has run. Native events are asynchronous too. */
  async function updateStatus(changes: Partial<PlaybackStatus>): Promise<void> {
    const target = loadedTrack;
    if (!target) return;
    const status = { ...target.status, ...changes };
    target.status = status;
    cancelTick?.();
    if (status.phase === 'playing') {
      cancelTick = clock.scheduleTimeout(() => advanceOneSecond(target), 1000);
    }
    await Promise.resolve();
    if (target === loadedTrack) target.listener(status);
  }

  function advanceOneSecond({ status, track }: LoadedTrack): void {
    const positionSeconds = status.positionSeconds + 1;
    const phase = positionSeconds >= track.durationSec ? 'finished' : 'playing';
    void updateStatus({ phase, positionSeconds });
  }

  function isPlaying(): boolean {
    return loadedTrack?.status.phase === 'playing';
  }

  return {
    configureSession: () => Promise.resolve(),
    loadTrack: (track, listener) => {
      if (loadedTrack) {
        throw new Error(`loadTrack was called before ${loadedTrack.track.title} was released`);
      }
      const status: PlaybackStatus = { phase: 'paused', positionSeconds: 0 };
      loadedTrack = { track, listener, status, shouldResumeAfterInterruption: false };
      if (loadResult !== 'pending') {
        void updateStatus({ phase: loadResult === 'error' ? 'error' : 'paused' });
      }
      return {
        play: () => {
          if (isInterrupted) throw new Error('Audio session activation failed: interrupted');
          void updateStatus({ phase: 'playing' });
        },
        pause: () => void updateStatus({ phase: 'paused' }),
        seekTo: (positionSeconds) => updateStatus({ positionSeconds }),
        release: () => {
          cancelTick?.();
          loadedTrack = null;
        },
      };
    },
    isPlaying,
    getPositionSeconds: () => loadedTrack?.status.positionSeconds ?? 0,
    getLockScreenTitle: () => loadedTrack?.track.title ?? null,
    setLoadResult: (result) => {
      loadResult = result;
    },
    sendLockScreenCommand: (command) =>
      void updateStatus({ phase: command === 'play' ? 'playing' : 'paused' }),
    beginInterruption: () => {
      isInterrupted = true;
      if (loadedTrack) loadedTrack.shouldResumeAfterInterruption = isPlaying();
      if (isPlaying()) void updateStatus({ phase: 'paused' });
    },
    endInterruption: () => {
      isInterrupted = false;
      if (loadedTrack?.shouldResumeAfterInterruption) void updateStatus({ phase: 'playing' });
    },
  };
}
