import { getHeading, pressButton, selectRadio } from './support/actions';
import { DESKTOP_VIEWPORT, expect, test } from './support/fixtures';
import { chooseFirstApps, getShield } from './support/pauseSteps';

test.use({ viewport: DESKTOP_VIEWPORT });

test('after onboarding and a 1 min Unlock, the shield is reapplied within 70 s', async ({
  page,
}) => {
  await page.goto('/');
  await chooseFirstApps(page, ['Natterly', 'Loopreel']);
  await pressButton(page, 'Save');
  await expect(getHeading(page, 'Pauses on for 2 apps')).toBeVisible();

  await pressButton(page, 'Home Screen');
  await pressButton(page, 'Natterly');
  await pressButton(page, 'Open for…');
  await selectRadio(page, '1 min');
  await pressButton(page, 'Open for 1 min');
  await pressButton(page, 'Home Screen');
  await pressButton(page, 'Natterly');
  await expect(getHeading(page, 'Natterly')).toBeVisible();

  await pressButton(page, '+70 s');

  await expect(getShield(page)).toBeVisible();
});
