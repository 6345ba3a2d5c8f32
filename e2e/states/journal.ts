import type { Page } from '@playwright/test';

import { getButton, getHeading, openTab, pressButton } from '../support/actions';
import { INSTEAD_STATES } from './instead';
import type { ScreenState } from './ScreenState';

function getEditor(page: Page) {
  return page.getByRole('textbox', { name: 'Journal entry' });
}

async function openEntry(page: Page) {
  await openTab(page, 'Journal');
  await pressButton(page, /^Mostly I was just tired/);
  await getEditor(page).waitFor();
}

async function searchJournal(page: Page, query: string) {
  await openTab(page, 'Journal');
  await page.getByLabel('Search entries').fill(query);
}

const LIST_STATES: ScreenState[] = [
  {
    name: 'journal-empty',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openTab(page, 'Journal');
      await getHeading(page, 'Nothing written yet').waitFor();
    },
  },
  {
    name: 'journal-list',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openTab(page, 'Journal');
      await getButton(page, /^Shoulders tight/).waitFor();
    },
  },
  {
    name: 'journal-search',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await searchJournal(page, 'thing');
      await page.getByText('nothing', { exact: true }).waitFor();
    },
  },
  {
    name: 'journal-search-no-results',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await searchJournal(page, 'seaside');
      await getHeading(page, 'No entries match').waitFor();
    },
  },
  {
    name: 'journal-locked',
    scenario: 'journal-locked',
    runSteps: async (page) => {
      await openTab(page, 'Journal');
      await getButton(page, 'Unlock journal').waitFor();
    },
  },
  {
    name: 'journal-loading',
    scenario: 'journal-loading',
    runSteps: async (page) => {
      await openTab(page, 'Journal');
      await page.getByLabel('Loading').waitFor();
    },
  },
  {
    name: 'journal-unreadable',
    scenario: 'unreadable-journal',
    runSteps: async (page) => {
      await openTab(page, 'Journal');
      await getHeading(page, "Couldn't open your journal").waitFor();
    },
  },
];

const EDITOR_STATES: ScreenState[] = [
  { name: 'journal-editor', scenario: 'journal-with-prompt', runSteps: openEntry },
  {
    name: 'journal-editor-blank',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openTab(page, 'Journal');
      await pressButton(page, 'New entry');
      await pressButton(page, 'Remove prompt');
      await getButton(page, 'Add a prompt').waitFor();
    },
  },
  { name: 'journal-editor-near-limit', scenario: 'journal-near-limit', runSteps: openEntry },
  {
    name: 'journal-editor-over-limit',
    scenario: 'journal-near-limit',
    runSteps: async (page) => {
      await openEntry(page);
      await getEditor(page).fill('a'.repeat(20_001));
      await page.getByText("That wasn't added.").waitFor();
    },
  },
  {
    name: 'journal-editor-save-error',
    scenario: 'journal-with-prompt',
    runSteps: async (page, phone) => {
      await openEntry(page);
      await phone.updatePhone({ areWritesFailing: true });
      await getEditor(page).fill('Mostly I was just tired, not curious.');
      await getButton(page, 'Retry').waitFor();
    },
  },
  {
    name: 'journal-editor-delete',
    scenario: 'journal-with-prompt',
    runSteps: async (page) => {
      await openEntry(page);
      await pressButton(page, 'Delete entry');
      await getButton(page, 'Keep entry').waitFor();
    },
  },
  {
    name: 'journal-editor-locked',
    scenario: 'journal-locked',
    runSteps: async (page, phone) => {
      await phone.updatePhone({ authenticationResult: 'authenticated' });
      await openTab(page, 'Journal');
      await pressButton(page, 'New entry');
      await phone.setAppStatus('background');
      await phone.setAppStatus('active');
      await getButton(page, 'Unlock journal').waitFor();
    },
  },
  {
    name: 'journal-undo',
    scenario: 'journal-with-prompt',
    runSteps: async (page) => {
      await openEntry(page);
      await getEditor(page).clear();
      await pressButton(page, 'Back');
      await getButton(page, 'Undo').waitFor();
    },
  },
];

export const JOURNAL_STATES = [...LIST_STATES, ...EDITOR_STATES, ...INSTEAD_STATES];
