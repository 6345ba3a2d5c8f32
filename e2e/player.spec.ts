import type { Page } from '@playwright/test';

import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { startRecording } from './support/playerActions';

const THUMB_RADIUS = 10;

/** Presses the scrubber and moves to `fraction` of its range, without releasing. */
async function dragScrubber(page: Page, fraction: number) {
  const box = (await page.getByTestId('native-slider').boundingBox())!;
  const startX = box.x + THUMB_RADIUS;
  const centerY = box.y + box.height / 2;
  await page.mouse.move(startX, centerY);
  await page.mouse.down();
  await page.mouse.move(startX + (box.width - 2 * THUMB_RADIUS) * fraction, centerY, { steps: 5 });
}

async function readElapsedSeconds(page: Page) {
  const [minutes, seconds] = (await page.getByLabel(/ played$/).innerText()).split(':');
  return Number(minutes) * 60 + Number(seconds);
}

function readMediaSessionTitle(page: Page) {
  return page.evaluate(() => navigator.mediaSession.metadata?.title);
}

async function playFirstSecond(page: Page, title: string) {
  await startRecording(page, title);
  await expect.poll(() => readElapsedSeconds(page)).toBeGreaterThan(0);
}

test.beforeEach(({ phone }) => phone.loadScenario('onboarded'));

for (const title of ['Non-Sleep Deep Rest', 'Sleep meditation', 'Easing anxiety']) {
  test(`plays the file of ${title} under its title`, async ({ page }) => {
    await playFirstSecond(page, title);

    expect(await readMediaSessionTitle(page)).toBe(title);
  });
}

test('resumes from the position at which the scrubber is released', async ({ page }) => {
  await playFirstSecond(page, 'Easing anxiety');

  await dragScrubber(page, 0.5);
  const targetSeconds = await readElapsedSeconds(page);
  await page.mouse.up();

  expect(Math.abs(targetSeconds - 270)).toBeLessThan(3);
  await expect.poll(() => readElapsedSeconds(page)).toBeGreaterThan(targetSeconds);
});

test('the end of the file clears the media controls', async ({ page }) => {
  await playFirstSecond(page, 'Easing anxiety');
  await dragScrubber(page, 0.996);
  await expect(page.getByText(/^−0:0[1-3]$/)).toBeVisible();

  await page.mouse.up();

  await getButton(page, 'Play again').waitFor();
  expect(await readMediaSessionTitle(page)).toBeUndefined();
});
