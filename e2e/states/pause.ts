import type { ScenarioName } from '../../dev/scenarios';
import { getButton, getHeading, pressButton, selectRadio } from '../support/actions';
import { getSheetQuestion, getShield } from '../support/pauseSteps';
import { waitForStableLayout } from '../support/waitForStableLayout';
import type { ScreenState } from './ScreenState';

/** States that need no steps. `text` identifies each. */
const HOME_STATES: { name: string; scenario: ScenarioName; text: string }[] = [
  { name: 'on', scenario: 'two-weeks', text: 'Pauses on for 2 apps' },
  { name: 'categories', scenario: 'apps-and-categories', text: '1 app and 2 categories' },
  { name: 'one-app-open', scenario: 'one-app-open', text: 'Paused until 21:15' },
  { name: 'all-apps-open', scenario: 'all-apps-open', text: 'Your apps are open until then' },
  { name: 'off', scenario: 'pausing-off', text: 'Your apps open as usual' },
  { name: 'nothing-chosen', scenario: 'nothing-chosen', text: 'No apps chosen yet' },
  { name: 'access-needed', scenario: 'access-revoked', text: 'Off: Screen Time access needed' },
  {
    name: 'notifications-off',
    scenario: 'older-ios-notifications-off',
    text: 'Notifications are off',
  },
  { name: 'unknown-token', scenario: 'unknown-token', text: 'Choose your apps again' },
  { name: 'screen-time-fault', scenario: 'screen-time-failing', text: 'Pauses are off for now' },
  { name: 'unreadable-settings', scenario: 'unreadable-settings', text: 'open your settings' },
  { name: 'unreadable-selection', scenario: 'unreadable-selection', text: 'open your chosen apps' },
  { name: 'unreadable-unlocks', scenario: 'unreadable-unlocks', text: 'open your app timers' },
];

export const PAUSE_STATES: ScreenState[] = [
  ...HOME_STATES.map<ScreenState>(({ name, scenario, text }) => ({
    name: `home-${name}`,
    scenario,
    runSteps: (page) => page.getByText(text).waitFor(),
  })),
  {
    name: 'home-reset-dialog',
    scenario: 'unreadable-settings',
    runSteps: async (page) => {
      await pressButton(page, 'Reset');
      await getHeading(page, 'Reset your settings?').waitFor();
    },
  },
  {
    name: 'home-save-error',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await phone.updatePhone({ areWritesFailing: true });
      await page.getByRole('switch', { name: 'Pausing' }).click();
      await page.getByText("Couldn't save. Try again.").waitFor();
    },
  },
  {
    name: 'home-request-pending',
    scenario: 'pending-pause',
    runSteps: async (page) => {
      await getSheetQuestion(page).waitFor();
      await waitForStableLayout(page);
      await page.getByTestId('sheet').click({ position: { x: 40, y: 8 } });
      await page.getByRole('button', { name: 'Choose a time' }).waitFor();
    },
  },
  {
    name: 'sheet-question',
    scenario: 'pending-pause',
    runSteps: (page) => getSheetQuestion(page).waitFor(),
  },
  {
    name: 'sheet-custom-minutes',
    scenario: 'pending-pause',
    runSteps: async (page) => {
      await page.getByLabel('Your answer').fill('A reply from Sam');
      await selectRadio(page, 'Custom');
      await page.getByRole('textbox', { name: 'Minutes' }).fill('25');
      await getButton(page, 'Open for 25 min').waitFor();
    },
  },
  {
    name: 'sheet-invalid-input',
    scenario: 'pending-pause',
    runSteps: async (page) => {
      await page.getByLabel('Your answer').fill('a'.repeat(121));
      await selectRadio(page, 'Custom');
      await page.getByRole('textbox', { name: 'Minutes' }).fill('90');
      await page.getByText('Enter a whole number from 1 to 60.').waitFor();
    },
  },
  {
    name: 'sheet-opened',
    scenario: 'pending-pause',
    runSteps: async (page) => {
      await pressButton(page, 'Open for 5 min');
      await getHeading(page, /^It's open until/).waitFor();
    },
  },
  {
    name: 'sheet-opened-without-timer',
    scenario: 'pending-pause',
    runSteps: async (page, phone) => {
      await getSheetQuestion(page).waitFor();
      await phone.updatePhone({ screenTimeFault: 'error' });
      await pressButton(page, 'Open for 5 min');
      await page.getByText("The timer couldn't be set").waitFor();
    },
  },
  {
    name: 'sheet-put-down',
    scenario: 'pending-pause',
    runSteps: async (page) => {
      await pressButton(page, 'Put it down');
      await page.getByText('Make a cup of tea').waitFor();
    },
  },
  {
    name: 'sheet-put-down-empty-list',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await pressButton(page, 'Open my apps for a while');
      await pressButton(page, 'Put it down');
      await page.getByText('Add it to your Instead List').waitFor();
    },
  },
  {
    name: 'shield-question',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await phone.openApp('Natterly');
      await getShield(page).waitFor();
    },
  },
  {
    name: 'shield-request-pending',
    scenario: 'older-ios',
    runSteps: async (page, phone) => {
      await phone.openApp('Natterly');
      await pressButton(page, 'Open for…');
      await getHeading(page, 'How long would you like?').waitFor();
    },
  },
  {
    name: 'shield-put-down',
    scenario: 'two-weeks',
    runSteps: async (page, phone) => {
      await phone.openApp('Natterly');
      await pressButton(page, 'Put it down');
      await getHeading(page, 'It will be there later.').waitFor();
    },
  },
  {
    name: 'crash',
    scenario: 'onboarded',
    runSteps: async (page, phone) => {
      await phone.crashRender();
      await getButton(page, 'Restart Ajar').waitFor();
    },
  },
];
