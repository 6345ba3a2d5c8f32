export type RecordingId = 'deep-rest' | 'sleep-meditation' | 'easing-anxiety';

export interface Recording {
  id: RecordingId;
  title: string;
  durationSec: number;
  assetPath: string;
}

/** In the order of the Ground tab. */
export const RECORDINGS: Record<RecordingId, Recording> = {
  'deep-rest': {
    id: 'deep-rest',
    title: 'Non-Sleep Deep Rest',
    durationSec: 26 * 60,
    assetPath: 'assets/recordings/deep-rest.m4a',
  },
  'sleep-meditation': {
    id: 'sleep-meditation',
    title: 'Sleep meditation',
    durationSec: 16 * 60,
    assetPath: 'assets/recordings/sleep-meditation.m4a',
  },
  'easing-anxiety': {
    id: 'easing-anxiety',
    title: 'Easing anxiety',
    durationSec: 9 * 60,
    assetPath: 'assets/recordings/easing-anxiety.m4a',
  },
};
