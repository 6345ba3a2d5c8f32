import type { Page } from '@playwright/test';

import type { PhoneControls } from '../../dev/phone/createPhoneControls';
import type { ScenarioName } from '../../dev/scenarios';
import type { StoredData, StoreName } from '../../src/lib/storage/storeDefinitions';

export type PhoneHandle = ReturnType<typeof createPhoneHandle>;

/** Calls the `PhoneControls` of the simulated phone in `page`. */
export function createPhoneHandle(page: Page) {
  function bindControl<Name extends keyof PhoneControls>(name: Name) {
    return (...values: Parameters<PhoneControls[Name]>): Promise<void> =>
      page.evaluate(
        (call) => Reflect.apply(window.phoneControls[call.name], undefined, call.values),
        { name: name as keyof PhoneControls, values: values as unknown[] },
      );
  }

  return {
    /** Loads the page and resolves once the app has rendered its first screen. */
    loadScenario: async (scenario: ScenarioName, { fontScale = 1 } = {}) => {
      await page.goto(`/?scenario=${scenario}&fontScale=${fontScale}`);
      await page.getByTestId('app').locator('button').first().waitFor({ state: 'attached' });
    },
    readStore: <Name extends StoreName>(name: Name) =>
      page.evaluate(
        (storeName) => window.phoneControls.readStore(storeName),
        name as StoreName,
      ) as Promise<StoredData[Name]>,
    advanceSeconds: bindControl('advanceSeconds'),
    freezeTime: bindControl('freezeTime'),
    updatePhone: bindControl('updatePhone'),
    updateScreenTime: bindControl('updateScreenTime'),
    setAppStatus: bindControl('setAppStatus'),
    openApp: bindControl('openApp'),
    crashRender: bindControl('crashRender'),
  };
}
