import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_RATE } from './buildVoiceTrack';
import { runCommand } from './runCommand';

const WAV_HEADER_BYTE_COUNT = 44;

// A rate of 65% doubles speech recognition errors, so the scripts slow down with silence.
const VOICE_ARGUMENTS = ['-p', 'slt', '-r', '75', '-q', 'max', '-R', String(SAMPLE_RATE)];

/** Returns `text` as mono 16-bit PCM at `SAMPLE_RATE`. */
export function synthesizeSpeech(text: string, temporaryDirectory: string): Buffer {
  const outputPath = join(temporaryDirectory, 'sentence.wav');
  runCommand('RHVoice-test', [...VOICE_ARGUMENTS, '-o', outputPath], text);
  return readFileSync(outputPath).subarray(WAV_HEADER_BYTE_COUNT);
}
