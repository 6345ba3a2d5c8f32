import type { Page } from '@playwright/test';

import { getHeading, openTab, pressButton } from './actions';

export async function startRecording(page: Page, title: string) {
  await openTab(page, 'Ground');
  await pressButton(page, title);
  await getHeading(page, title).waitFor();
}
