import type { ScreenState } from './ScreenState';

export const YOU_STATES: ScreenState[] = [];
