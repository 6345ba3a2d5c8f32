import { test as baseTest, expect } from '@playwright/test';

import { PHONE_MODELS } from '../../dev/phone/phoneModels';
import { createPhoneHandle, type PhoneHandle } from './createPhoneHandle';
import { monitorPage } from './monitorPage';

export { expect };

export const SMALL_VIEWPORT = {
  width: PHONE_MODELS.small.width,
  height: PHONE_MODELS.small.height,
};

/** Wide enough for the phone's frame and the panel. */
export const DESKTOP_VIEWPORT = { width: 1100, height: 900 };

/** Every test fails on a console error or a request beyond the preview's own server. */
export const test = baseTest.extend<{ phone: PhoneHandle }>({
  page: async ({ page, baseURL }, provideFixture) => {
    const problems = await monitorPage(page, baseURL!);
    await provideFixture(page);
    expect(problems).toEqual([]);
  },
  phone: ({ page }, provideFixture) => provideFixture(createPhoneHandle(page)),
});
