import { expect } from '@playwright/test';

import { getControl, selectUnit, tapButton, tapControl, test } from './fixtures';
import { openScene } from './scenes';

const COOKIE_RECIPE = [
  '2 1/4 cups all-purpose flour',
  '1 teaspoon baking soda',
  '1 teaspoon salt',
  '1 cup butter, softened',
  '3/4 cup granulated sugar',
  '3/4 cup packed brown sugar',
  '1 teaspoon vanilla extract',
  '2 tablespoons milk',
  '2 cups chocolate chips',
  '1 cup chopped walnuts',
].join('\n');

test('a newcomer finds all-purpose flour and converts it both ways', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'search-input').pressSequentially('all-purpose');
  await tapControl(page, 'ingredient-row-flour-plain');
  await expect(getControl(page, 'result-value')).toHaveText('120 g');

  await tapControl(page, 'swap-button');
  await getControl(page, 'amount-input').fill('90');
  await expect(getControl(page, 'result-value')).toHaveText('¾ cup');
});

test('a long press pins a row without opening it, and the pin survives a reload', async ({
  page,
}) => {
  await page.goto('/');
  await getControl(page, 'search-input').fill('cocoa');
  await getControl(page, 'ingredient-row-cocoa').click({ delay: 900 });
  await expect(page).toHaveURL('/');

  await page.reload();
  await expect(getControl(page, 'pinned-row-cocoa')).toBeVisible();
});

test('scrolling reaches the last ingredient', async ({ page }) => {
  await page.goto('/');
  await expect(async () => {
    await getControl(page, 'ingredient-list').evaluate((list) => list.scrollBy(0, 600));
    await expect(getControl(page, 'ingredient-row-vanilla-extract')).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [100] });
});

test('typing in a scrolled list shows the best match', async ({ page }) => {
  await page.goto('/');
  await getControl(page, 'ingredient-row-flour-rye').waitFor();
  await getControl(page, 'ingredient-list').evaluate((list) => list.scrollBy(0, 600));
  await expect(getControl(page, 'recipe-card')).not.toBeInViewport();

  await getControl(page, 'search-input').pressSequentially('s');

  await expect(getControl(page, 'ingredient-row-flour-self-raising')).toBeInViewport();
});

for (const height of [568, 844, 1366]) {
  test(`search results fill a window ${height} pt high`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height });
    // The list has measured the catalogue before the search changes its cells.
    await openScene(page, 'larder-no-pins');

    await getControl(page, 'search-input').pressSequentially('s');
    // The sixth match, which arrives with the deferred rows.
    await getControl(page, 'ingredient-row-seeds-sesame').waitFor();

    await expect(page.getByTestId(/^ingredient-row-/).last()).not.toBeInViewport({ ratio: 1 });
  });
}

test('a unit sheet changes the unit and closes', async ({ page }) => {
  await page.goto('/ingredient/flour-plain');
  await selectUnit(page, 'to', 'oz');
  await expect(getControl(page, 'result-value')).toHaveText('4.2 oz');
});

test('a 10-line recipe converts with two taps and a paste', async ({ page }) => {
  await page.goto('/');
  await tapControl(page, 'recipe-card');
  await getControl(page, 'recipe-input').fill(COOKIE_RECIPE);
  await tapControl(page, 'recipe-convert-button');
  await expect(getControl(page, 'recipe-summary')).toHaveText('10 converted');
});

test('the system theme follows the device live', async ({ page }) => {
  await page.goto('/settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(247, 237, 225)',
  );
});

test('10. every screen works offline, with no request beyond the preview files', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await getControl(page, 'search-input').waitFor();
  await context.setOffline(true);

  await tapControl(page, 'ingredient-row-flour-plain');
  await selectUnit(page, 'from', 'tbsp');
  await expect(getControl(page, 'result-value')).toHaveText('7.5 g');
  await tapControl(page, 'back-button');

  await tapControl(page, 'recipe-card');
  await tapControl(page, 'recipe-example-button');
  await expect(getControl(page, 'recipe-summary')).toContainText('converted');
  await tapControl(page, 'back-button');

  await tapControl(page, 'tab-oven');
  await expect(getControl(page, 'oven-result')).toHaveText('180 °C');
  await tapControl(page, 'tab-tins');
  await expect(getControl(page, 'tin-multiplier')).toHaveText('×1.32');

  await tapControl(page, 'tab-settings');
  await tapButton(page, 'Privacy policy');
  await expect(page.getByText('Pasted text is never stored')).toBeVisible();
  await tapControl(page, 'back-button');
  await tapButton(page, 'About Levelcup');
  await expect(page.getByRole('heading', { name: 'Data sources' })).toBeVisible();
});
