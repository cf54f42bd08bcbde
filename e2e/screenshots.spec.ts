import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openScene, SCENES } from './scenes';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark']) {
    const variantName = `${viewport.width}x${viewport.height}-${colorScheme}`;

    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });

      for (const sceneName of Object.keys(SCENES)) {
        test(`${sceneName} fits the screen width`, async ({ page }) => {
          await openScene(page, sceneName);
          await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });

          const overflowingTexts = await page.evaluate(() =>
            [...document.querySelectorAll('[dir="auto"]')]
              .filter((element) => element.getBoundingClientRect().right > window.innerWidth)
              .map((element) => element.textContent),
          );
          expect(overflowingTexts).toEqual([]);
        });
      }
    });
  }
}
