import type { Scenario } from './Scenario';

export const PLAYER_SCENARIOS = {
  'fake-audio': { buildState: () => ({ phone: { fakeAudioLoadResult: 'success' } }) },
  'audio-load-pending': { buildState: () => ({ phone: { fakeAudioLoadResult: 'pending' } }) },
  'audio-load-error': { buildState: () => ({ phone: { fakeAudioLoadResult: 'error' } }) },
} satisfies Record<string, Scenario>;
