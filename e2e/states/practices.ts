import type { ScreenState } from './ScreenState';

export const PRACTICE_STATES: ScreenState[] = [];
