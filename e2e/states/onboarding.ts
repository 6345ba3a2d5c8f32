import { getButton, getHeading, pressButton } from '../support/actions';
import { chooseFirstApps, continueToAppPicker, continueWelcome } from '../support/pauseSteps';
import type { ScreenState } from './ScreenState';

const WELCOME_TITLES = {
  pause: 'A pause, never a lock.',
  privacy: 'It all stays on this phone.',
  safety: 'For everyday moments.',
};

const DENIALS = [
  { name: 'refused', reason: 'refused', text: 'Everything else in Ajar still works' },
  { name: 'no-passcode', reason: 'noPasscode', text: 'when it has a passcode' },
  { name: 'offline', reason: 'offline', text: 'needs a connection' },
  { name: 'restricted', reason: 'restricted', text: 'is restricted' },
  { name: 'unknown-error', reason: 'unknown', text: "couldn't finish the request" },
] as const;

export const ONBOARDING_STATES: ScreenState[] = [
  ...Object.entries(WELCOME_TITLES).map<ScreenState>(([name, title], cardIndex) => ({
    name: `welcome-${name}`,
    scenario: 'fresh-install',
    runSteps: async (page) => {
      await continueWelcome(page, cardIndex);
      await getHeading(page, title).waitFor();
    },
  })),
  {
    name: 'permission-request',
    scenario: 'fresh-install',
    runSteps: async (page) => {
      await continueWelcome(page);
      await getButton(page, 'Allow access').waitFor();
    },
  },
  ...DENIALS.map<ScreenState>(({ name, reason, text }) => ({
    name: `permission-${name}`,
    scenario: 'fresh-install',
    runSteps: async (page, phone) => {
      await phone.updateScreenTime({ authorizationResponse: { status: 'denied', reason } });
      await continueWelcome(page);
      await pressButton(page, 'Allow access');
      await page.getByText(text).waitFor();
    },
  })),
  { name: 'picker-empty', scenario: 'fresh-install', runSteps: continueToAppPicker },
  {
    name: 'picker-chosen',
    scenario: 'apps-and-categories',
    runSteps: async (page) => {
      await pressButton(page, 'Edit apps');
      await getHeading(page, '1 app and 2 categories chosen').waitFor();
    },
  },
  {
    name: 'picker-system',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await pressButton(page, 'Edit apps');
      await pressButton(page, 'Change apps');
      await page.getByRole('checkbox', { name: 'Natterly', checked: true }).waitFor();
    },
  },
  {
    name: 'picker-unsaved',
    scenario: 'onboarded',
    runSteps: async (page) => {
      await pressButton(page, 'Edit apps');
      await pressButton(page, 'Change apps');
      await page.getByRole('checkbox', { name: 'Glimmr' }).click();
      await pressButton(page, 'Done');
      await pressButton(page, 'Back');
      await getHeading(page, 'Leave without saving?').waitFor();
    },
  },
  {
    name: 'picker-over-limit',
    scenario: 'fresh-install',
    runSteps: async (page) => {
      await chooseFirstApps(page, ['51 other apps']);
      await page.getByText("That's more than 50 apps").waitFor();
    },
  },
  {
    name: 'picker-unreadable',
    scenario: 'unreadable-selection',
    runSteps: async (page) => {
      await pressButton(page, 'Edit apps');
      await getHeading(page, 'Choose apps').waitFor();
    },
  },
  {
    name: 'notifications-request',
    scenario: 'fresh-install',
    runSteps: async (page, phone) => {
      await phone.updateScreenTime({ canOpenAppFromShield: false });
      await chooseFirstApps(page);
      await pressButton(page, 'Save');
      await getHeading(page, 'One last step').waitFor();
    },
  },
  {
    name: 'home-intro',
    scenario: 'fresh-install',
    runSteps: async (page) => {
      await chooseFirstApps(page);
      await pressButton(page, 'Save');
      await getHeading(page, 'What happens next').waitFor();
    },
  },
];
