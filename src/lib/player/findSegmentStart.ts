import type { RecordingScript } from '@/data/recordings/RecordingScript';

/** The start time of the last segment that has begun. Undefined before the first segment. */
export function findSegmentStart(
  script: RecordingScript,
  positionSeconds: number,
): number | undefined {
  return script
    .flatMap((section) => section.segments.map(([startSeconds]) => startSeconds))
    .findLast((startSeconds) => startSeconds <= positionSeconds);
}
