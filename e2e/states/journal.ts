import type { ScreenState } from './ScreenState';

export const JOURNAL_STATES: ScreenState[] = [];
