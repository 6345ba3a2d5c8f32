import type { Page } from '@playwright/test';

import { openTab, pressButton } from './actions';

export async function openInsteadList(page: Page) {
  await openTab(page, 'You');
  await pressButton(page, 'Instead List');
}

async function getHandleCenter(page: Page, index: number) {
  const box = (await page.getByTestId('drag-handle').nth(index).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the row at `fromIndex` over the row at `toIndex`, and leaves the mouse button down. */
export async function startItemDrag(page: Page, fromIndex: number, toIndex: number) {
  const start = await getHandleCenter(page, fromIndex);
  const end = await getHandleCenter(page, toIndex);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 30 });
}
