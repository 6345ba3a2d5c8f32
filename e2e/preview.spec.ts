import type { Page } from '@playwright/test';

import { getButton, getHeading, openTab, pressButton } from './support/actions';
import { DESKTOP_VIEWPORT, expect, SMALL_VIEWPORT, test } from './support/fixtures';
import { getSheetQuestion, getShield } from './support/pauseSteps';

test.use({ viewport: DESKTOP_VIEWPORT });

function selectOption(page: Page, name: string, label: string) {
  return page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

test('a reload keeps a change made after the scenario loaded', async ({ page, phone }) => {
  await phone.loadScenario('onboarded');
  await page.getByRole('switch', { name: 'Pausing' }).click();

  await page.reload();

  await expect(getHeading(page, 'Off')).toBeVisible();
});

test('a reload keeps the clock and a running return timer', async ({ page, phone }) => {
  await phone.loadScenario('one-app-open');
  await phone.openApp('Natterly');
  await phone.advanceSeconds(11 * 60);

  await page.reload();
  await expect(getHeading(page, 'Natterly')).toBeVisible();
  await pressButton(page, '+5 min');

  await expect(getShield(page)).toBeVisible();
});

test('the panel loads a scenario', async ({ page }) => {
  await page.goto('/');

  await selectOption(page, 'Scenario', 'pending-pause');

  await expect(getSheetQuestion(page)).toBeVisible();
});

test('an unknown scenario in the URL lists the valid names', async ({ page }) => {
  await page.goto('/?scenario=three-weeks');

  await expect(page.getByText(/must be one of .*two-weeks.*received "three-weeks"/)).toBeVisible();
});

test('before iOS 26.5 the notification banner leads to the sheet', async ({ page, phone }) => {
  await phone.loadScenario('two-weeks');
  await selectOption(page, 'iOS version', '16.4 to 26.4');
  await pressButton(page, 'Home Screen');
  await pressButton(page, 'Natterly');
  await pressButton(page, 'Open for…');

  await pressButton(page, /Tap for one breath/);

  await expect(getSheetQuestion(page)).toBeVisible();
});

test('a chosen category shields its apps', async ({ page, phone }) => {
  await phone.loadScenario('apps-and-categories');

  await phone.openApp('Glimmr');

  await expect(getShield(page)).toBeVisible();
});

test('revoking Screen Time access in the panel reaches Pause home', async ({ page, phone }) => {
  await phone.loadScenario('onboarded');

  await selectOption(page, 'Screen Time', 'Denied or revoked');

  await expect(getHeading(page, 'Off: Screen Time access needed')).toBeVisible();
});

test('the 12-hour setting reaches Pause home', async ({ page, phone }) => {
  await phone.loadScenario('one-app-open');

  await selectOption(page, 'Time format', '12-hour');

  await expect(getHeading(page, 'Paused until 9:15 PM')).toBeVisible();
});

test('200% text stops at the limit of each text style', async ({ page, phone }) => {
  await phone.loadScenario('pausing-off');

  await selectOption(page, 'Text size', '200%');

  await expect(page.getByText('Your apps open as usual.')).toHaveCSS('font-size', '28px');
  await expect(getHeading(page, 'Off')).toHaveCSS('font-size', '39px');
});

test('a field first shown after a theme change has the new theme', async ({ page, phone }) => {
  await phone.loadScenario('onboarded');
  await page.emulateMedia({ colorScheme: 'dark' });

  await pressButton(page, 'Open my apps for a while');

  const field = page.getByLabel('Your answer').locator('..');
  await expect(field).toHaveCSS('background-color', 'rgb(20, 27, 49)');
});

test('scrolling the time wheel changes the stored time', async ({ page, phone }) => {
  await phone.loadScenario('two-weeks');
  await openTab(page, 'You');
  await pressButton(page, /^Wind-down reminder/);

  await page.getByRole('spinbutton', { name: 'Hour' }).hover();
  await page.mouse.wheel(0, 34);

  await expect.poll(() => phone.readStore('settings')).toMatchObject({ windDownTime: '22:30' });
});

test('Ajar restarts after a render crash', async ({ page, phone }) => {
  await phone.loadScenario('onboarded');
  await pressButton(page, 'Crash the render');

  await pressButton(page, 'Restart Ajar');

  await expect(getHeading(page, 'Pauses on for 2 apps')).toBeVisible();
});

test.describe('at phone width', () => {
  test.beforeEach(async ({ page, phone }) => {
    await phone.loadScenario('onboarded');
    await page.setViewportSize(SMALL_VIEWPORT);
  });

  test('the panel is hidden', async ({ page }) => {
    await expect(getButton(page, 'Home Screen')).toBeHidden();
  });

  test('the app fills the window', async ({ page }) => {
    await expect
      .poll(() => page.getByTestId('app').boundingBox())
      .toEqual({ x: 0, y: 0, ...SMALL_VIEWPORT });
  });
});
