import type { ScriptSegment } from '@/data/recordings/RecordingScript';

export const SAMPLE_RATE = 24_000;

const BYTES_PER_SAMPLE = 2;

/** Returns mono 16-bit PCM that is silent except for each segment at its start time. */
export function buildVoiceTrack(
  segments: readonly ScriptSegment[],
  durationSeconds: number,
  synthesizeText: (text: string) => Buffer,
): Buffer {
  const track = Buffer.alloc(getByteOffset(durationSeconds));
  for (const [index, [startSeconds, text]] of segments.entries()) {
    const speech = synthesizeText(text);
    const endSeconds = startSeconds + speech.length / BYTES_PER_SAMPLE / SAMPLE_RATE;
    const limitSeconds = segments[index + 1]?.[0] ?? durationSeconds;
    if (endSeconds > limitSeconds) {
      throw new RangeError(
        `Segment "${text}" must end by ${limitSeconds} s, ends at ${endSeconds.toFixed(1)} s`,
      );
    }
    speech.copy(track, getByteOffset(startSeconds));
  }
  return track;
}

function getByteOffset(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE) * BYTES_PER_SAMPLE;
}
