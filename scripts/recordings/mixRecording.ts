import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Recording, RecordingId } from '@/data/recordings/recordings';

import { SAMPLE_RATE } from './buildVoiceTrack';
import { runCommand } from './runCommand';

export const VOICE_LUFS = -19;
const BACKGROUND_LUFS = -40;
const FADE_IN_SECONDS = 2;

/** The level falls to `finalGain` over the second half, so that late sentences wake nobody. */
const ENDINGS: Record<RecordingId, { finalGain: number; fadeOutSeconds: number }> = {
  'deep-rest': { finalGain: 1, fadeOutSeconds: 10 },
  'sleep-meditation': { finalGain: 0.45, fadeOutSeconds: 32 },
  'easing-anxiety': { finalGain: 1, fadeOutSeconds: 8 },
};

const VOICE_FILTERS = [
  'highpass=f=80',
  'equalizer=f=3200:t=q:w=1:g=-2',
  'deesser=i=0.2',
  'acompressor=threshold=-24dB:ratio=2:attack=15:release=200',
].join(',');

/** An impulse response: the direct sound, then noise that decays by 60 dB in 0.5 s. */
const ROOM_SOURCE = `aevalsrc='eq(n,0)+gt(t,0.015)*0.008*(2*random(0)-1)*exp(-13.8*t)':s=${SAMPLE_RATE}:d=0.5`;

/** D major with an added ninth. The periods are coprime, so the swells do not repeat. */
const CHORD_NOTES = [
  { frequencyHertz: 146.83, amplitude: 0.1, swellPeriodSeconds: 23 },
  { frequencyHertz: 220, amplitude: 0.07, swellPeriodSeconds: 31 },
  { frequencyHertz: 329.63, amplitude: 0.03, swellPeriodSeconds: 41 },
  { frequencyHertz: 369.99, amplitude: 0.025, swellPeriodSeconds: 53 },
];

const ENCODER_ARGUMENTS = ['-c:a', 'aac', '-b:a', '48k', '-movflags', '+faststart'];

export interface Loudness {
  integratedLufs: number;
  truePeakDbtp: number;
}

/** Mixes `voiceTrack` over a generated background. Returns the path of the encoded file. */
export function mixRecording(
  { id, durationSec }: Recording,
  voiceTrack: Buffer,
  temporaryDirectory: string,
): string {
  const voicePath = processVoice(voiceTrack, temporaryDirectory);
  const backgroundPath = generateBackground(durationSec, temporaryDirectory);
  const outputPath = join(temporaryDirectory, 'mix.m4a');
  const { finalGain, fadeOutSeconds } = ENDINGS[id];
  const mixFilters = [
    'amix=normalize=0',
    `volume='lerp(1,${finalGain},clip(2*t/${durationSec}-1,0,1))':eval=frame`,
    `afade=t=in:d=${FADE_IN_SECONDS}`,
    `afade=t=out:st=${durationSec - fadeOutSeconds}:d=${fadeOutSeconds}`,
    'alimiter=limit=-3dB:level=false',
  ].join(',');
  const graph = [
    `[0]volume=${VOICE_LUFS - measureLoudness(voicePath).integratedLufs}dB[voice]`,
    `[1]volume=${BACKGROUND_LUFS - measureLoudness(backgroundPath).integratedLufs}dB[background]`,
    `[voice][background]${mixFilters}`,
  ].join(';');
  const inputArguments = ['-i', voicePath, '-i', backgroundPath];
  runFfmpeg([...inputArguments, '-filter_complex', graph, ...ENCODER_ARGUMENTS, outputPath]);
  return outputPath;
}

export function measureLoudness(path: string): Loudness {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const summary = runFfmpeg(['-i', path, '-af', filter, '-f', 'null', '-']);
  return {
    integratedLufs: Number(/I:\s+(\S+) LUFS/.exec(summary)?.[1]),
    truePeakDbtp: Number(/Peak:\s+(\S+) dBFS/.exec(summary)?.[1]),
  };
}

function processVoice(voiceTrack: Buffer, temporaryDirectory: string): string {
  const inputPath = join(temporaryDirectory, 'voice.pcm');
  const outputPath = join(temporaryDirectory, 'voice.wav');
  writeFileSync(inputPath, voiceTrack);
  const graph = `[0]${VOICE_FILTERS}[dry];${ROOM_SOURCE}[room];[dry][room]afir`;
  const inputArguments = ['-f', 's16le', '-ar', String(SAMPLE_RATE), '-i', inputPath];
  runFfmpeg([...inputArguments, '-filter_complex', graph, '-c:a', 'pcm_f32le', outputPath]);
  return outputPath;
}

function generateBackground(durationSeconds: number, temporaryDirectory: string): string {
  const outputPath = join(temporaryDirectory, 'background.wav');
  const chord = CHORD_NOTES.map(
    ({ frequencyHertz, amplitude, swellPeriodSeconds }) =>
      `${amplitude}*(0.7+0.3*sin(2*PI*t/${swellPeriodSeconds}))*sin(2*PI*${frequencyHertz}*t)`,
  ).join('+');
  const graph = [
    `aevalsrc='${chord}':s=${SAMPLE_RATE}:d=${durationSeconds}[chord]`,
    `anoisesrc=c=pink:a=0.4:seed=1:r=${SAMPLE_RATE}:d=${durationSeconds},highpass=f=60,lowpass=f=600[noise]`,
    '[chord][noise]amix=normalize=0',
  ].join(';');
  runFfmpeg(['-filter_complex', graph, outputPath]);
  return outputPath;
}

function runFfmpeg(ffmpegArguments: string[]): string {
  return runCommand('ffmpeg', ['-hide_banner', '-nostats', '-y', ...ffmpegArguments]);
}
