export const URGE_STAGES = ['Rising', 'Peaking', 'Passing'] as const;

export type UrgeStage = (typeof URGE_STAGES)[number];

/** Model-written. One message for each half of a stage. */
export const URGE_MESSAGES: Record<UrgeStage, readonly [string, string]> = {
  Rising: [
    "Let the urge be here. You don't need to push it away or follow it.",
    'It may grow for a while. You can float along with it.',
  ],
  Peaking: [
    "Notice where you feel it. You don't have to do anything about it.",
    'Stay with your breath, your feet or the sounds around you.',
  ],
  Passing: [
    'The wave is moving on. The urge may fade, or it may stay.',
    "Let the water settle. Notice what's here now.",
  ],
};
