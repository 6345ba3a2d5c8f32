import type { Page } from '@playwright/test';

import { GROUNDING_PRACTICES } from '../../src/data/groundingPractices';
import { splitFirstSentence } from '../../src/lib/text/splitFirstSentence';
import { getButton, getHeading, openTab, pressButton, selectRadio } from '../support/actions';
import type { PhoneHandle } from '../support/createPhoneHandle';
import type { ScreenState } from './ScreenState';

async function pressNext(page: Page, pressCount: number) {
  for (let index = 0; index < pressCount; index++) await pressButton(page, 'Next');
}

async function openStuckStep(page: Page, stepIndex: number) {
  await pressButton(page, "I'm stuck scrolling");
  await pressNext(page, stepIndex);
}

async function startPractice(page: Page, phone: PhoneHandle, name: string, options: string[] = []) {
  await phone.freezeTime();
  await pressButton(page, name);
  for (const option of options) await selectRadio(page, option);
  await pressButton(page, 'Start');
  await getButton(page, 'Pause').waitFor();
}

/** Animations run in real time and read the clock only when the practice resumes. */
async function seekPractice(page: Page, phone: PhoneHandle, seconds: number) {
  await phone.advanceSeconds(seconds);
  await pressButton(page, 'Pause');
  await pressButton(page, 'Resume');
}

const BREATHE_STATES: ScreenState[] = [
  {
    name: 'breathe-setup',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await pressButton(page, 'Breathe');
      await selectRadio(page, 'Box');
    },
  },
  ...[
    { name: 'breathe-circle', options: ['Even'], seconds: 3.5, cue: 'Breathe in' },
    { name: 'breathe-box', options: ['Box'], seconds: 5.5, cue: 'Hold' },
    { name: 'breathe-rest', options: ['Box', '3 min'], seconds: 177, cue: 'Breathe normally' },
  ].map(({ name, options, seconds, cue }): ScreenState => ({
    name,
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await startPractice(page, phone, 'Breathe', options);
      await seekPractice(page, phone, seconds);
      await page.getByTestId('app').getByText(cue, { exact: true }).waitFor();
    },
  })),
  {
    name: 'breathe-paused',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await startPractice(page, phone, 'Breathe', ['Box']);
      await phone.advanceSeconds(5.5);
      await pressButton(page, 'Pause');
      await getButton(page, 'Resume').waitFor();
    },
  },
  {
    name: 'breathe-ending',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await startPractice(page, phone, 'Breathe');
      await phone.advanceSeconds(61);
      await getHeading(page, 'Let the count go.').waitFor();
    },
  },
];

const URGE_STATES: ScreenState[] = [
  {
    name: 'urge-setup',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await pressButton(page, 'Urge Wave');
      await getButton(page, 'Start').waitFor();
    },
  },
  {
    name: 'urge-unreadable',
    scenario: 'unreadable-urge-sessions',
    runSteps: async (page) => {
      await pressButton(page, 'Urge Wave');
      await getHeading(page, "Couldn't open your Urge Waves").waitFor();
    },
  },
  ...Object.entries({ Rising: 25, Peaking: 80, Passing: 135 }).map(
    ([stage, seconds]): ScreenState => ({
      name: `urge-${stage.toLowerCase()}`,
      scenario: 'onboarded',
      runSteps: async (page, phone) => {
        await startPractice(page, phone, 'Urge Wave', ['180 s']);
        await seekPractice(page, phone, seconds);
        await page.getByRole('progressbar', { name: stage }).waitFor();
      },
    }),
  ),
  {
    name: 'urge-paused',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await startPractice(page, phone, 'Urge Wave');
      await phone.advanceSeconds(58);
      await pressButton(page, 'Pause');
      await getButton(page, 'Resume').waitFor();
    },
  },
  {
    name: 'urge-review',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await startPractice(page, phone, 'Urge Wave');
      await pressButton(page, 'Finish early');
      await getHeading(page, 'How strong is it now?').waitFor();
    },
  },
  {
    name: 'urge-ending',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await startPractice(page, phone, 'Urge Wave');
      await pressButton(page, 'Finish early');
      await pressButton(page, 'Continue');
      await getHeading(page, 'It stayed at 5.').waitFor();
    },
  },
];

const STUCK_STATES: ScreenState[] = [
  ...['stuck-notice', 'stuck-breath', 'stuck-activity'].map((name, stepIndex): ScreenState => ({
    name,
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openStuckStep(page, stepIndex);
      await page.getByRole('progressbar', { name: `Step ${stepIndex + 1} of 3` }).waitFor();
    },
  })),
  {
    name: 'stuck-custom-activity',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openStuckStep(page, 2);
      await page.getByLabel('Your own next thing').fill('Open a window');
      await getButton(page, 'Add to my Instead List').waitFor();
    },
  },
  {
    name: 'stuck-lock-reminder',
    scenario: 'two-weeks',
    runSteps: async (page) => {
      await openStuckStep(page, 2);
      await page.getByTestId('app').getByRole('radio').first().click();
      await pressButton(page, 'Lock my phone for now');
      await getHeading(page, 'Press the side button.').waitFor();
    },
  },
];

const GROUNDING_STATES = Object.values(GROUNDING_PRACTICES).flatMap(
  ({ id, title, steps, closing }) =>
    [...steps, closing].map((text, cardIndex): ScreenState => ({
      name: `grounding-${id}-${cardIndex + 1}`,
      scenario: 'onboarded',
      runSteps: async (page) => {
        await openTab(page, 'Ground');
        await pressButton(page, title);
        await pressNext(page, cardIndex);
        await getHeading(page, splitFirstSentence(text)[0]).waitFor();
      },
    })),
);

export const PRACTICE_STATES: ScreenState[] = [
  ...BREATHE_STATES,
  ...URGE_STATES,
  ...STUCK_STATES,
  ...GROUNDING_STATES,
  {
    name: 'ground-tab',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openTab(page, 'Ground');
      await getButton(page, 'Feet on floor').waitFor();
    },
  },
  {
    name: 'shortcuts',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await openTab(page, 'You');
      await pressButton(page, 'Shortcuts');
      await getHeading(page, 'A way out of any feed').waitFor();
    },
  },
];
