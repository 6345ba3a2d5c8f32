import type { BreathPhase } from '@/lib/practice/breathState';

export const BREATH_CUES: Record<BreathPhase, string> = {
  inhale: 'Breathe in',
  holdIn: 'Hold',
  exhale: 'Breathe out',
  holdOut: 'Hold',
  rest: 'Breathe normally',
};
