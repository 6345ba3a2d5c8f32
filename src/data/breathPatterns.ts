export interface BreathPattern {
  id: string;
  name: string;
  inSec: number;
  holdInSec: number;
  outSec: number;
  holdOutSec: number;
}

export const LONGER_EXHALE_PATTERN: BreathPattern = {
  id: 'longer-exhale',
  name: 'Longer exhale',
  inSec: 4,
  holdInSec: 0,
  outSec: 6,
  holdOutSec: 0,
};

export const BREATH_PATTERNS: readonly BreathPattern[] = [
  LONGER_EXHALE_PATTERN,
  { id: 'box', name: 'Box', inSec: 4, holdInSec: 4, outSec: 4, holdOutSec: 4 },
  { id: 'even', name: 'Even', inSec: 5, holdInSec: 0, outSec: 5, holdOutSec: 0 },
];

export const BREATH_DURATIONS_SECONDS: readonly number[] = [60, 180, 300];
