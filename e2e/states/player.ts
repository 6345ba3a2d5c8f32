import type { ScreenState } from './ScreenState';

export const PLAYER_STATES: ScreenState[] = [];
