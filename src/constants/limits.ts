export const MIN_OPEN_MINUTES = 1;
export const MAX_OPEN_MINUTES = 60;
export const OPEN_MINUTES_PRESETS = [1, 5, 10, 15] as const;

/** Above 50 tokens of one kind, iOS shields nothing and raises no error. */
export const MAX_TOKEN_COUNT = 50;

export const MAX_HOPE_LENGTH = 120;
export const MAX_INSTEAD_ITEM_LENGTH = 80;
export const MAX_JOURNAL_BODY_LENGTH = 20_000;

export const URGE_DURATIONS_SECONDS = [60, 90, 180] as const;
