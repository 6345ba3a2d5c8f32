import type { Recording } from '@/data/recordings/recordings';
import { createObservable, type Observable } from '@/lib/createObservable';
import type { Playback, PlaybackStatus } from '@/services/AudioPlayer';
import type { CancelTimeout } from '@/services/Clock';
import type { Services } from '@/services/Services';

const LOAD_TIMEOUT_MILLISECONDS = 10_000;

export type PlayerPhase = 'loading' | PlaybackStatus['phase'];

export interface PlayerState {
  recording: Recording;
  phase: PlayerPhase;
}

/** The app's only player. It holds its state in memory and never writes to storage. */
export interface PlayerController {
  /** Null before the first `play` and after `stop`. */
  state: Observable<PlayerState | null>;
  /** Whole seconds. Separate from `state`, so that a tick renders only what shows the time. */
  positionSeconds: Observable<number>;
  /** Resumes `recording` if it is the current one. Otherwise replaces the current one. */
  play: (recording: Recording) => void;
  pause: () => void;
  /** A position before the start is the start. One at or after the end finishes the recording. */
  seekTo: (targetSeconds: number) => void;
  /** Stops the audio, clears the lock screen and resets the state. */
  stop: () => void;
}

/** The resources of one load of a recording. */
interface Session {
  recording: Recording;
  playback: Playback | null;
  pendingSeekCount: number;
  cancelLoadTimeout: CancelTimeout;
}

export function createPlayerController({
  audioPlayer,
  clock,
}: Pick<Services, 'audioPlayer' | 'clock'>): PlayerController {
  const state = createObservable<PlayerState | null>(null);
  const positionSeconds = createObservable(0);
  let currentSession: Session | null = null;

  function setState(recording: Recording, phase: PlayerPhase): void {
    const previous = state.getValue();
    if (previous?.recording === recording && previous.phase === phase) return;
    state.setValue({ recording, phase });
  }

  function releaseSession(): void {
    currentSession?.cancelLoadTimeout();
    currentSession?.playback?.release();
    currentSession = null;
  }

  function failSession(session: Session): void {
    if (session !== currentSession) return;
    releaseSession();
    setState(session.recording, 'error');
  }

  function finishRecording(recording: Recording): void {
    releaseSession();
    positionSeconds.setValue(recording.durationSec);
    setState(recording, 'finished');
  }

  async function loadRecording(recording: Recording, startSeconds: number): Promise<void> {
    releaseSession();
    const session: Session = {
      recording,
      playback: null,
      pendingSeekCount: 0,
      cancelLoadTimeout: clock.scheduleTimeout(
        () => failSession(session),
        LOAD_TIMEOUT_MILLISECONDS,
      ),
    };
    currentSession = session;
    positionSeconds.setValue(startSeconds);
    setState(recording, 'loading');
    try {
      await audioPlayer.configureSession();
      if (session !== currentSession) return;
      session.playback = audioPlayer.loadTrack(recording, (status) =>
        handleStatus(session, status),
      );
    } catch {
      failSession(session);
    }
  }

  function handleStatus(session: Session, status: PlaybackStatus): void {
    if (status.phase === 'error') {
      failSession(session);
    } else if (status.phase === 'finished') {
      finishRecording(session.recording);
    } else if (state.getValue()?.phase === 'loading') {
      session.cancelLoadTimeout();
      if (positionSeconds.getValue() > 0) void seekSession(session);
      resumeSession(session);
    } else {
      // A status sent during a seek can still carry the previous position.
      if (session.pendingSeekCount === 0) setPosition(status.positionSeconds);
      setState(session.recording, status.phase);
    }
  }

  function setPosition(seconds: number): void {
    positionSeconds.setValue(Math.max(0, Math.floor(seconds)));
  }

  function resumeSession(session: Session): void {
    try {
      session.playback?.play();
      setState(session.recording, 'playing');
    } catch {
      failSession(session);
    }
  }

  async function seekSession(session: Session): Promise<void> {
    session.pendingSeekCount += 1;
    try {
      await session.playback?.seekTo(positionSeconds.getValue());
    } catch {
      failSession(session);
    }
    session.pendingSeekCount -= 1;
  }

  return {
    state,
    positionSeconds,
    play: (recording) => {
      const current = state.getValue();
      if (current?.recording !== recording || current.phase === 'finished') {
        void loadRecording(recording, 0);
      } else if (!currentSession) {
        void loadRecording(recording, positionSeconds.getValue());
      } else if (current.phase === 'paused') {
        resumeSession(currentSession);
      }
    },
    pause: () => {
      const current = state.getValue();
      if (!current || !currentSession) return;
      if (current.phase === 'loading') releaseSession();
      else currentSession.playback?.pause();
      setState(current.recording, 'paused');
    },
    seekTo: (targetSeconds) => {
      const current = state.getValue();
      if (!current) return;
      if (targetSeconds >= current.recording.durationSec) {
        finishRecording(current.recording);
        return;
      }
      setPosition(targetSeconds);
      if (current.phase === 'finished') setState(current.recording, 'paused');
      else if (currentSession && current.phase !== 'loading') void seekSession(currentSession);
    },
    stop: () => {
      releaseSession();
      state.setValue(null);
      positionSeconds.setValue(0);
    },
  };
}
