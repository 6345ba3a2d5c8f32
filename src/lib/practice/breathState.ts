// The worklets here compute both the count on the JavaScript thread and the shapes on the UI thread.
import type { BreathPattern } from '@/data/breathPatterns';

/** `rest` lasts from the end of the last cycle onwards. */
export type BreathPhase = 'inhale' | 'holdIn' | 'exhale' | 'holdOut' | 'rest';

export interface BreathSession {
  pattern: BreathPattern;
  durationSeconds: number;
}

export interface BreathState {
  phase: BreathPhase;
  /** The current second of the phase, from 1. It is 0 during `rest`. */
  count: number;
  /** The elapsed fraction of the phase. */
  phaseProgress: number;
}

export function hasHolds(pattern: BreathPattern): boolean {
  return pattern.holdInSec > 0 || pattern.holdOutSec > 0;
}

/** A cycle starts only if its exhale ends within `durationSeconds`. */
export function getBreathState(
  { pattern, durationSeconds }: BreathSession,
  elapsedSeconds: number,
): BreathState {
  'worklet';
  const exhaleEndOffset = pattern.inSec + pattern.holdInSec + pattern.outSec;
  const cycleSeconds = exhaleEndOffset + pattern.holdOutSec;
  const cycleStartSeconds = Math.floor(elapsedSeconds / cycleSeconds) * cycleSeconds;

  if (elapsedSeconds < durationSeconds && cycleStartSeconds + exhaleEndOffset <= durationSeconds) {
    const phases = [
      { phase: 'inhale', seconds: pattern.inSec },
      { phase: 'holdIn', seconds: pattern.holdInSec },
      { phase: 'exhale', seconds: pattern.outSec },
      { phase: 'holdOut', seconds: pattern.holdOutSec },
    ] as const;
    let offsetSeconds = elapsedSeconds - cycleStartSeconds;
    for (const { phase, seconds } of phases) {
      if (offsetSeconds < seconds) {
        const count = Math.floor(offsetSeconds) + 1;
        return { phase, count, phaseProgress: offsetSeconds / seconds };
      }
      offsetSeconds -= seconds;
    }
  }
  return { phase: 'rest', count: 0, phaseProgress: 0 };
}

/** From 0 for empty lungs to 1 for full lungs, with sine easing. */
export function getExpansion({ phase, phaseProgress }: BreathState): number {
  'worklet';
  const easedProgress = (1 - Math.cos(Math.PI * phaseProgress)) / 2;
  if (phase === 'inhale') return easedProgress;
  if (phase === 'exhale') return 1 - easedProgress;
  return phase === 'holdIn' ? 1 : 0;
}

/** A point on a unit square with y downwards: one side per phase, clockwise from the bottom left. */
export function getBoxPosition(phase: BreathPhase, sideProgress: number): { x: number; y: number } {
  'worklet';
  switch (phase) {
    case 'inhale':
      return { x: 0, y: 1 - sideProgress };
    case 'holdIn':
      return { x: sideProgress, y: 0 };
    case 'exhale':
      return { x: 1, y: sideProgress };
    case 'holdOut':
      return { x: 1 - sideProgress, y: 1 };
    case 'rest':
      return { x: 0, y: 1 };
  }
}
