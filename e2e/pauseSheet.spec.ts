import { getButton, getHeading, pressButton } from './support/actions';
import { expect, SMALL_VIEWPORT, test } from './support/fixtures';
import { getSheetQuestion } from './support/pauseSteps';
import { waitForStableLayout } from './support/waitForStableLayout';

/** The keyboard of a 375 × 667 iPhone, with its suggestion bar. */
const KEYBOARD_HEIGHT = 260;

test('opens under Reduce Motion', async ({ page, phone }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await phone.loadScenario('pending-pause');

  await expect(getSheetQuestion(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Put it down')).toBeInViewport({ ratio: 1 });
});

test('records a dismissed pause 60 s after a swipe down', async ({ page, phone }) => {
  await phone.loadScenario('pending-pause');
  await expect(getButton(page, 'Put it down')).toBeInViewport({ ratio: 1 });
  await waitForStableLayout(page);

  // A swipe from the breath covers over half of the sheet, which closes it at any velocity.
  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByTestId('sheet')).toHaveCount(0);
  await phone.advanceSeconds(61);

  expect(await phone.readStore('pauseEvents')).toMatchObject([{ outcome: 'dismissed' }]);
});

test('takes a choice over an open dialog and leaves the dialog open', async ({ page, phone }) => {
  await phone.loadScenario('unreadable-unlocks');
  await pressButton(page, 'Reset');
  await phone.openApp('Natterly');
  await pressButton(page, 'Open for…');

  await pressButton(page, 'Put it down');
  await phone.advanceSeconds(1);
  await pressButton(page, 'Done');

  await expect(getHeading(page, 'Reset your app timers?')).toBeVisible();
});

test('keeps both choices reachable in the space above the keyboard', async ({ page, phone }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await phone.loadScenario('pending-pause');
  await page.getByLabel('Your answer').click();

  await page.setViewportSize({
    ...SMALL_VIEWPORT,
    height: SMALL_VIEWPORT.height - KEYBOARD_HEIGHT,
  });
  await waitForStableLayout(page);
  await page.mouse.move(187, 200);
  await page.mouse.wheel(0, SMALL_VIEWPORT.height);

  await expect(getButton(page, 'Open for 5 min')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Put it down')).toBeInViewport({ ratio: 1 });
});
