import type { Page } from '@playwright/test';

import { getButton, pressButton } from '../support/actions';
import type { PhoneHandle } from '../support/createPhoneHandle';
import { startRecording } from '../support/playerActions';
import type { ScreenState } from './ScreenState';

async function playFirstMinutes(page: Page, phone: PhoneHandle, title: string) {
  await startRecording(page, title);
  await phone.advanceSeconds(269);
  await page.getByText(/^4:\d\d$/).waitFor();
}

export const PLAYER_STATES: ScreenState[] = [
  {
    name: 'player-deep-rest',
    scenario: 'fake-audio',
    runSteps: (page, phone) => playFirstMinutes(page, phone, 'Non-Sleep Deep Rest'),
  },
  {
    name: 'player-sleep',
    scenario: 'fake-audio',
    runSteps: (page, phone) => playFirstMinutes(page, phone, 'Sleep meditation'),
  },
  {
    name: 'player-paused',
    scenario: 'fake-audio',
    runSteps: async (page, phone) => {
      await playFirstMinutes(page, phone, 'Easing anxiety');
      await pressButton(page, 'Pause audio');
      await getButton(page, 'Play audio').waitFor();
    },
  },
  {
    name: 'player-transcript',
    scenario: 'fake-audio',
    runSteps: async (page, phone) => {
      await playFirstMinutes(page, phone, 'Non-Sleep Deep Rest');
      await pressButton(page, 'Show transcript');
      await getButton(page, 'Hide transcript').waitFor();
    },
  },
  {
    name: 'player-finished',
    scenario: 'fake-audio',
    runSteps: async (page, phone) => {
      await startRecording(page, 'Easing anxiety');
      await phone.advanceSeconds(9 * 60);
      await getButton(page, 'Play again').waitFor();
    },
  },
  {
    name: 'player-loading',
    scenario: 'audio-load-pending',
    runSteps: async (page) => {
      await startRecording(page, 'Sleep meditation');
      await page.getByText('Getting the recording ready').waitFor();
    },
  },
  {
    name: 'player-error',
    scenario: 'audio-load-error',
    runSteps: async (page) => {
      await startRecording(page, 'Sleep meditation');
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'player-bar',
    scenario: 'fake-audio',
    runSteps: async (page, phone) => {
      await playFirstMinutes(page, phone, 'Non-Sleep Deep Rest');
      await pressButton(page, 'Close');
      await getButton(page, 'Easing anxiety').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'player-bar-error',
    scenario: 'audio-load-error',
    runSteps: async (page) => {
      await startRecording(page, 'Sleep meditation');
      await pressButton(page, 'Close');
      await getButton(page, 'Stop audio').waitFor();
    },
  },
];
