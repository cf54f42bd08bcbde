import { expect } from '@playwright/test';

import { getControl, tapControl, test } from './fixtures';

/** A browser has no on-screen keyboard, so the window shrinks by the height of one. */
const PHONES = [
  { width: 390, height: 844, heightAboveKeyboard: 460 },
  { width: 320, height: 568, heightAboveKeyboard: 332 },
];
const FULLY_VISIBLE = { ratio: 0.99 };

for (const { width, height, heightAboveKeyboard } of PHONES) {
  test.describe(`at ${width}×${height}`, () => {
    test.use({ viewport: { width, height } });

    test('the answer, the field and the keys stay above the keyboard', async ({ page }) => {
      await page.goto('/ingredient/salt-kosher-diamond-crystal');
      await tapControl(page, 'amount-input');
      await page.setViewportSize({ width, height: heightAboveKeyboard });

      await expect(page.getByRole('button', { name: '¾', exact: true })).toBeInViewport(
        FULLY_VISIBLE,
      );
      await expect(getControl(page, 'amount-input')).toBeInViewport(FULLY_VISIBLE);
      await expect(getControl(page, 'result-value')).toBeInViewport(FULLY_VISIBLE);
    });

    test('the lower tin field stays above the keyboard', async ({ page }) => {
      await page.goto('/tins');
      await tapControl(page, 'tin-to-size-input');
      await page.setViewportSize({ width, height: heightAboveKeyboard });

      await expect(getControl(page, 'tin-to-size-input')).toBeInViewport(FULLY_VISIBLE);
    });

    test('the result card keeps its height for long and invalid results', async ({ page }) => {
      await page.goto('/ingredient/flour-plain');
      await tapControl(page, 'swap-button');
      const heights = new Set();
      for (const amountText of ['120', '100', '50', '0.1', '10000', 'abc']) {
        await getControl(page, 'amount-input').fill(amountText);
        heights.add(await getControl(page, 'result-card').evaluate((card) => card.offsetHeight));
      }

      expect([...heights]).toHaveLength(1);
    });
  });
}
