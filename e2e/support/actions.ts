import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function selectRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: 'Pause' | 'Ground' | 'Journal' | 'You') {
  return pressButton(page, `${name} tab`);
}
