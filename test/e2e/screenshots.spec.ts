import { expect, test } from '@playwright/test';

import { SCENARIOS } from '../../dev/scenarios/scenarios';

const VIEWPORTS = [
  { width: 393, height: 852 },
  { width: 375, height: 667 },
];
const ANIMATION_TIMEOUT_MS = 300;
// The dev server shows this indicator whenever a file, such as a screenshot, is written.
const HIDE_REFRESH_INDICATOR = '.__expo_fast_refresh { display: none !important; }';

test.use({ viewport: VIEWPORTS[0], contextOptions: { reducedMotion: 'reduce' } });

for (const name of SCENARIOS.keys()) {
  test(`${name} renders without an error`, async ({ page }) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await page.goto(`/?scenario=${name}`);
    await expect(page.locator('body')).toHaveAttribute('data-scenario', 'ready');
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      for (const colorScheme of ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({
          path: `screenshots/${viewport.width}-${colorScheme}/${name}.png`,
          style: HIDE_REFRESH_INDICATOR,
        });
      }
    }

    expect(errors).toEqual([]);
  });
}
