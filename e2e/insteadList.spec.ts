import type { Page } from '@playwright/test';

import { getButton, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openInsteadList, startItemDrag } from './support/insteadActions';

async function addItem(page: Page, text: string) {
  await page.getByLabel('New Instead List item').fill(text);
  await pressButton(page, 'Add item');
}

test('the order set by a drag survives a reload', async ({ page, phone }) => {
  const rows = getButton(page, /^(Tea|Walk|Read)$/);
  await phone.loadScenario('onboarded');
  await openInsteadList(page);
  for (const text of ['Tea', 'Walk', 'Read']) await addItem(page, text);

  await startItemDrag(page, 0, 2);
  await page.mouse.up();
  await expect(rows).toHaveText(['Walk', 'Read', 'Tea']);
  await page.reload();
  await openInsteadList(page);

  await expect(rows).toHaveText(['Walk', 'Read', 'Tea']);
});

test('a row that was released without moving drags correctly after a scroll', async ({
  page,
  phone,
}) => {
  await phone.loadScenario('long-instead-list');
  await openInsteadList(page);
  await page.getByTestId('drag-handle').nth(5).click({ delay: 200 });
  await page.mouse.wheel(0, 220);
  await expect(getButton(page, /^Walk to the end/)).not.toBeInViewport();

  await startItemDrag(page, 5, 4);
  await page.mouse.up();

  await expect(getButton(page, /^Read chapter [345]$/)).toHaveText([/4/, /3/, /5/]);
});

test('an item added to a long list scrolls into view', async ({ page, phone }) => {
  await phone.loadScenario('long-instead-list');
  await openInsteadList(page);
  await getButton(page, 'Read chapter 18').waitFor();

  await addItem(page, 'Tea');

  await expect(getButton(page, 'Tea')).toBeInViewport();
});
