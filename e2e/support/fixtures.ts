import { test as baseTest, expect } from '@playwright/test';

import { createPhoneHandle, type PhoneHandle } from './createPhoneHandle';
import { monitorPage } from './monitorPage';

export { expect };

/** Every test fails on a console error or a request beyond the preview's own server. */
export const test = baseTest.extend<{ phone: PhoneHandle }>({
  page: async ({ page, baseURL }, provideFixture) => {
    const problems = await monitorPage(page, baseURL!);
    await provideFixture(page);
    expect(problems).toEqual([]);
  },
  phone: ({ page }, provideFixture) => provideFixture(createPhoneHandle(page)),
});
