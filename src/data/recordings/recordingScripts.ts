import { DEEP_REST_SCRIPT } from './deepRestScript';
import { EASING_ANXIETY_SCRIPT } from './easingAnxietyScript';
import type { RecordingId } from './recordings';
import type { RecordingScript } from './RecordingScript';
import { SLEEP_MEDITATION_SCRIPT } from './sleepMeditationScript';

/** The source of both the audio and the transcripts. After a change, run `render:recordings`. */
export const RECORDING_SCRIPTS: Record<RecordingId, RecordingScript> = {
  'deep-rest': DEEP_REST_SCRIPT,
  'sleep-meditation': SLEEP_MEDITATION_SCRIPT,
  'easing-anxiety': EASING_ANXIETY_SCRIPT,
};
