import type { Page } from '@playwright/test';

const FRAME_LIMITS = { stableFrameCount: 6, maxFrameCount: 45 };

/**
 * Resolves once no element has moved or faded for `stableFrameCount` frames. A breath or a wave
 * never stops moving, so it also resolves after `maxFrameCount`, which outlasts every transition.
 */
export function waitForStableLayout(page: Page) {
  return page.evaluate(async ({ stableFrameCount, maxFrameCount }) => {
    let previousLayout = '';
    let unchangedFrameCount = 0;
    for (let index = 0; index < maxFrameCount && unchangedFrameCount < stableFrameCount; index++) {
      await new Promise(requestAnimationFrame);
      const layout = [...document.querySelectorAll<HTMLElement>('.phone-screen div')]
        .map((element) => {
          const { x, y, width, height } = element.getBoundingClientRect();
          return [x, y, width, height, element.style.opacity];
        })
        .join();
      unchangedFrameCount = layout === previousLayout ? unchangedFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }, FRAME_LIMITS);
}
