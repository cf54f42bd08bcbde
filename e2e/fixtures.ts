import { test as baseTest, expect } from '@playwright/test';

/** Every test fails on a page error, and on any request beyond the preview's own files. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(`Page error: ${error.message}`));
    page.on('console', (message) => {
      if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
    });
    page.on('websocket', (socket) => problems.push(`WebSocket: ${socket.url()}`));
    await page.route('**/*', (route) => {
      const request = route.request();
      const isStaticFile = ['document', 'script', 'font', 'image'].includes(request.resourceType());
      if (isStaticFile && request.url().startsWith(`${baseURL}/`)) return route.continue();
      problems.push(`Request: ${request.url()}`);
      return route.abort();
    });

    await runTest(page);

    expect(problems).toEqual([]);
  },
});

/** Returns the element with testId on the screen in front. Screens behind it stay mounted. */
export function getControl(page, testId) {
  return page.getByTestId(testId).filter({ visible: true }).last();
}

export async function tapControl(page, testId) {
  await getControl(page, testId).click();
}

export async function tapButton(page, name) {
  await page.getByRole('button', { name }).last().click();
}

export async function selectUnit(page, side, unit) {
  await tapControl(page, `${side}-unit-button`);
  await tapControl(page, `unit-option-${unit}`);
  await expect(page.getByTestId('sheet-scrim')).toHaveCount(0);
}

export async function convertRecipe(page, text) {
  await page.goto('/recipe');
  await getControl(page, 'recipe-input').fill(text);
  await tapControl(page, 'recipe-convert-button');
}
