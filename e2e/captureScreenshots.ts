import path from 'node:path';

import type { Page } from '@playwright/test';

import { PHONE_MODELS } from '../dev/phone/phoneModels';
import { SCREEN_STATES } from './states';
import { SMALL_VIEWPORT, test } from './support/fixtures';
import { waitForStableLayout } from './support/waitForStableLayout';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../screenshots');

// A state is reached once for each text size. Themes and screen sizes change in place.
const TEXT_SIZES = [
  { label: 'default-text', fontScale: 1, suffix: '', models: Object.values(PHONE_MODELS) },
  { label: 'large-text', fontScale: 2, suffix: '-text200', models: [PHONE_MODELS.small] },
];

async function captureThemes(page: Page, sizeName: string, stateName: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForStableLayout(page);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${sizeName}-${colorScheme}`, `${stateName}.png`),
      style: '.panel-toggle { display: none }',
    });
  }
}

test.use({ viewport: SMALL_VIEWPORT });

for (const { name, tag, scenario, runSteps } of SCREEN_STATES) {
  for (const { label, fontScale, suffix, models } of TEXT_SIZES) {
    test(`${name} ${label}`, { tag }, async ({ page, phone }) => {
      await phone.loadScenario(scenario, { fontScale });
      await runSteps(page, phone);
      await phone.freezeTime();

      for (const { width, height } of models) {
        await page.setViewportSize({ width, height });
        await captureThemes(page, `${width}x${height}${suffix}`, name);
      }
    });
  }
}
