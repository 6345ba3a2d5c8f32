import type { Page } from '@playwright/test';

import { getHeading, pressButton } from './actions';
import { waitForStableLayout } from './waitForStableLayout';

export function getShield(page: Page) {
  return page.getByRole('region', { name: 'Shield' });
}

export function getSheetQuestion(page: Page) {
  return page.getByTestId('sheet').getByRole('heading', { name: 'What are you hoping to find?' });
}

/** Presses Continue on `cardCount` Welcome cards. The third leads to the permission screen. */
export async function continueWelcome(page: Page, cardCount = 3) {
  for (let index = 0; index < cardCount; index++) {
    await pressButton(page, 'Continue');
    await waitForStableLayout(page);
  }
}

export async function continueToAppPicker(page: Page) {
  await continueWelcome(page);
  await pressButton(page, 'Allow access');
  await getHeading(page, 'Nothing chosen yet').waitFor();
}

/** Goes from a fresh install to an unsaved selection of the system picker's `rowNames`. */
export async function chooseFirstApps(page: Page, rowNames = ['Natterly', 'Loopreel']) {
  await continueToAppPicker(page);
  await pressButton(page, 'Choose apps');
  for (const name of rowNames) await page.getByRole('checkbox', { name }).check();
  await pressButton(page, 'Done');
}
