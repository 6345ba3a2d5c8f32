import { URGE_MESSAGES, URGE_STAGES, type UrgeStage } from '@/data/urgeCues';

export const MAX_URGE_RATING = 10;

interface UrgeCue {
  stage: UrgeStage;
  message: string;
}

/** The stages are equally long. The last cue remains when `elapsedSeconds` reaches the duration. */
export function getUrgeCue(elapsedSeconds: number, durationSeconds: number): UrgeCue {
  const stageSeconds = durationSeconds / URGE_STAGES.length;
  const seconds = Math.min(elapsedSeconds, durationSeconds - 1);
  const stage = URGE_STAGES[Math.floor(seconds / stageSeconds)] ?? 'Passing';
  const messageIndex = seconds % stageSeconds < stageSeconds / 2 ? 0 : 1;
  return { stage, message: URGE_MESSAGES[stage][messageIndex] };
}

export function describeUrgeChange(before: number, after: number): string {
  return before === after ? `It stayed at ${after}.` : `It went from ${before} to ${after}.`;
}
