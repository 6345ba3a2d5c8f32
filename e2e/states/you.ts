import type { Page } from '@playwright/test';

import { getButton, getHeading, openTab, pressButton } from '../support/actions';
import type { ScreenState } from './ScreenState';

const HISTORY_PATH = ['Privacy & data', 'Pause history'];

/** Returns steps that press `buttonNames` from the You tab and scroll `expectedText` into view. */
function buildSteps(buttonNames: (string | RegExp)[], expectedText: string) {
  return async (page: Page) => {
    await openTab(page, 'You');
    for (const name of buttonNames) await getButton(page, name).first().click();
    await page.getByText(expectedText).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  };
}

async function typeDeleteConfirmation(page: Page) {
  await openTab(page, 'You');
  await pressButton(page, 'Privacy & data');
  await pressButton(page, 'Delete all my data');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).click();
  await page.keyboard.type('delete');
}

export const YOU_STATES: ScreenState[] = [
  { name: 'you', scenario: 'two-weeks', runSteps: buildSteps([], 'Every evening at 21:30') },
  { name: 'patterns', scenario: 'two-weeks', runSteps: buildSteps(['Patterns'], 'Most pauses') },
  {
    name: 'patterns-midnight',
    scenario: 'midnight-pauses',
    runSteps: buildSteps(['Patterns'], 'By hour'),
  },
  {
    name: 'patterns-empty',
    scenario: 'onboarded',
    runSteps: buildSteps(['Patterns'], 'Not enough yet'),
  },
  {
    name: 'patterns-unreadable',
    scenario: 'unreadable-history',
    runSteps: buildSteps(['Patterns'], "Couldn't open"),
  },
  {
    name: 'reminder',
    scenario: 'two-weeks',
    runSteps: buildSteps(['Wind-down reminder'], 'Remind me'),
  },
  {
    name: 'reminder-denied',
    scenario: 'reminder-denied',
    runSteps: buildSteps(['Wind-down reminder'], 'Open Settings'),
  },
  {
    name: 'privacy',
    scenario: 'two-weeks',
    runSteps: buildSteps(['Privacy & data'], 'No account'),
  },
  { name: 'privacy-delete', scenario: 'two-weeks', runSteps: typeDeleteConfirmation },
  {
    name: 'privacy-delete-failed',
    scenario: 'two-weeks',
    runSteps: async (page, phone) => {
      await typeDeleteConfirmation(page);
      await phone.updatePhone({ areWritesFailing: true });
      await pressButton(page, 'Delete all my data');
      await getHeading(page, "Couldn't delete everything").waitFor();
    },
  },
  { name: 'history', scenario: 'two-weeks', runSteps: buildSteps(HISTORY_PATH, 'Today') },
  {
    name: 'history-undo',
    scenario: 'midnight-pauses',
    runSteps: buildSteps([...HISTORY_PATH, /^Delete Put it down/], 'Undo'),
  },
  {
    name: 'history-delete-all',
    scenario: 'two-weeks',
    runSteps: buildSteps([...HISTORY_PATH, 'Delete all history'], 'Delete all history?'),
  },
  {
    name: 'history-empty',
    scenario: 'onboarded',
    runSteps: buildSteps(HISTORY_PATH, 'Nothing here for now'),
  },
  {
    name: 'history-unreadable',
    scenario: 'unreadable-history',
    runSteps: buildSteps(HISTORY_PATH, "Couldn't open"),
  },
  {
    name: 'history-loading',
    scenario: 'loading-history',
    runSteps: buildSteps(HISTORY_PATH, 'Pause history'),
  },
  { name: 'about', scenario: 'onboarded', runSteps: buildSteps(['About and safety'], 'Version') },
  {
    name: 'about-licences',
    scenario: 'onboarded',
    runSteps: buildSteps(['About and safety'], 'synthesized voice'),
  },
];
