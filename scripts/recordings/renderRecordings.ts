// Usage: npm run render:recordings [-- <recording id>...]
// Prerequisites: RHVoice with its slt voice, and ffmpeg. See docs/recordings.md.
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { RECORDINGS, type Recording } from '@/data/recordings/recordings';
import { RECORDING_SCRIPTS } from '@/data/recordings/recordingScripts';

import { buildVoiceTrack } from './buildVoiceTrack';
import { measureLoudness, mixRecording, VOICE_LUFS } from './mixRecording';
import { synthesizeSpeech } from './synthesizeSpeech';

const LOUDNESS_TOLERANCE_LU = 1.5;
const MAX_TRUE_PEAK_DBTP = -1.5;

function findRecording(id: string): Recording {
  const recording = Object.values(RECORDINGS).find((candidate) => candidate.id === id);
  if (recording) return recording;
  throw new RangeError(`id must be one of ${Object.keys(RECORDINGS).join(', ')}, received ${id}`);
}

function renderRecording(recording: Recording, temporaryDirectory: string): void {
  const segments = RECORDING_SCRIPTS[recording.id].flatMap((section) => section.segments);
  const voiceTrack = buildVoiceTrack(segments, recording.durationSec, (text) =>
    synthesizeSpeech(text, temporaryDirectory),
  );
  const mixPath = mixRecording(recording, voiceTrack, temporaryDirectory);

  const { integratedLufs, truePeakDbtp } = measureLoudness(mixPath);
  const measurement = `${recording.assetPath}: ${integratedLufs} LUFS, ${truePeakDbtp} dBTP`;
  const isWithinLimits =
    Math.abs(integratedLufs - VOICE_LUFS) <= LOUDNESS_TOLERANCE_LU &&
    truePeakDbtp < MAX_TRUE_PEAK_DBTP;
  if (!isWithinLimits) {
    throw new RangeError(
      `${measurement}; expected ${VOICE_LUFS} ± ${LOUDNESS_TOLERANCE_LU} LUFS, under ${MAX_TRUE_PEAK_DBTP} dBTP`,
    );
  }
  copyFileSync(mixPath, recording.assetPath);
  console.log(measurement);
}

const requestedIds = process.argv.slice(2);
const recordings =
  requestedIds.length > 0 ? requestedIds.map(findRecording) : Object.values(RECORDINGS);
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'ajar-recordings-'));
try {
  for (const recording of recordings) renderRecording(recording, temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
