import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SCREEN_STATES } from './states';
import { expect, test } from './support/fixtures';
import { waitForStableLayout } from './support/waitForStableLayout';

/** The serious and critical axe rules that do not apply on iOS, with the reason for each. */
const EXCLUDED_RULES = {
  'aria-required-parent':
    'iOS has no parent roles. Paper gives its menu items a role but not its menu.',
  'scrollable-region-focusable': 'VoiceOver scrolls by gesture and needs no focusable child.',
};

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('.phone-screen')
    .options({ resultTypes: ['violations'] })
    .disableRules(Object.keys(EXCLUDED_RULES))
    // The default mode opens a second page for cross-origin frames, and the preview has none.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

// Acceptance check 1 for every state: the page fixture blocks external requests and fails on them.
for (const { name, tag, scenario, runSteps } of SCREEN_STATES) {
  test(`${name} is accessible without a network`, { tag }, async ({ page, phone }) => {
    await phone.loadScenario(scenario);

    await runSteps(page, phone);
    await phone.freezeTime();
    await waitForStableLayout(page);

    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
