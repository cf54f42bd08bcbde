import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test } from './fixtures';
import { openScene, SCENES } from './scenes';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MINIMUM_TOUCH_SIZE = 44;

async function listViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((runOnly) => window.axe.run({ runOnly }), WCAG_TAGS);
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallControls(page) {
  return page
    .locator('[role=button], [role=radio], [role=tab], input, textarea')
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
          .map((control) => control.ariaLabel),
      MINIMUM_TOUCH_SIZE,
    );
}

for (const sceneName of Object.keys(SCENES)) {
  test(`${sceneName} has no WCAG A or AA violation in either theme`, async ({ page }) => {
    await openScene(page, sceneName);
    expect(await listViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await expect
      .poll(() =>
        page
          .getByRole('heading')
          .first()
          .evaluate((heading) => getComputedStyle(heading).color),
      )
      .toBe('rgb(247, 237, 225)');
    expect(await listViolations(page)).toEqual([]);
  });

  test(`${sceneName} has 44 pt controls on a 320 pt screen`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScene(page, sceneName);

    expect(await listSmallControls(page)).toEqual([]);
  });
}
