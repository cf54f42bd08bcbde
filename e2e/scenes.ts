import { convertRecipe, getControl, selectUnit, tapButton, tapControl } from './fixtures';

const LONGEST_NAME_PATH = '/ingredient/salt-kosher-diamond-crystal';
const MIXED_RECIPE = [
  'For the sponge:',
  '175g/6oz self-raising flour',
  '3–4 tbsp milk',
  '1 cup almond milk',
  '2 heaped tbsp cocoa',
  '1 pint double cream',
  '7 oz marzipan',
  'Heat the oven to 180C/160C fan/gas 4.',
].join('\n');

async function openWithPins(page, path) {
  const pins = ['honey', 'butter'].map((ingredientId) => ({
    ingredientId,
    pinnedAt: '2027-01-01T12:00:00.000Z',
  }));
  await page.addInitScript((json) => localStorage.setItem('pins', json), JSON.stringify(pins));
  await page.goto(path);
}

async function openAndFill(page, path, testId, text) {
  await page.goto(path);
  await getControl(page, testId).fill(text);
}

async function openAndTap(page, path, ...testIds) {
  await page.goto(path);
  for (const testId of testIds) await tapControl(page, testId);
}

/** Every screen, sheet, empty state and error state, with the steps that reach it. */
export const SCENES = {
  larder: (page) => openWithPins(page, '/'),
  'larder-no-pins': (page) => page.goto('/'),
  'larder-search': (page) => openAndFill(page, '/', 'search-input', 'salt'),
  'larder-no-matches': (page) => openAndFill(page, '/', 'search-input', 'saffron'),
  'larder-tin-banner': (page) => openAndTap(page, '/tins', 'tin-apply-button'),
  'larder-storage-failure': async (page) => {
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('Storage is unavailable');
      };
    });
    await page.goto('/');
  },
  'cup-standard-sheet': (page) => openAndTap(page, '/', 'cup-standard-button'),

  ingredient: (page) => page.goto('/ingredient/flour-plain'),
  'ingredient-pinned': (page) =>
    openAndTap(page, '/ingredient/honey', 'multiplier-3', 'pin-button'),
  'ingredient-reverse': async (page) => {
    await openAndTap(page, '/ingredient/flour-plain', 'swap-button');
    await getControl(page, 'amount-input').fill('50');
  },
  'ingredient-invalid': (page) =>
    openAndFill(page, '/ingredient/flour-plain', 'amount-input', 'abc'),
  'ingredient-longest-name': (page) => page.goto(LONGEST_NAME_PATH),
  'ingredient-longest-result': async (page) => {
    await openAndFill(page, '/ingredient/cocoa', 'amount-input', '10000');
    await selectUnit(page, 'from', 'lb');
    await selectUnit(page, 'to', 'tsp');
    await tapControl(page, 'multiplier-3');
  },
  'ingredient-longest-units': async (page) => {
    await page.goto('/ingredient/butter');
    await selectUnit(page, 'from', 'tbspAu');
    await selectUnit(page, 'to', 'stick');
  },
  'ingredient-tin-multiplier': (page) =>
    openAndTap(page, '/tins', 'tin-apply-button', 'ingredient-row-flour-plain'),
  'ingredient-unit-sheet': (page) => openAndTap(page, '/ingredient/butter', 'from-unit-button'),
  'not-found': (page) => page.goto('/ingredient/saffron'),
  'render-error': async (page) => {
    await page.goto('/oven');
    await getControl(page, 'oven-input').waitFor();
    await page.evaluate(() => {
      console.error = () => {};
      Math.log10 = () => {
        throw new Error('Injected render error');
      };
    });
    await tapControl(page, 'tab-tins');
  },

  oven: (page) => page.goto('/oven'),
  'oven-gas': async (page) => {
    await openAndTap(page, '/oven', 'oven-unit-gas');
    await tapButton(page, 'Gas ½');
  },
  'oven-off-chart': (page) => openAndFill(page, '/oven', 'oven-input', '571.5'),
  'oven-out-of-range': (page) => openAndFill(page, '/oven', 'oven-input', '9999'),

  tins: (page) => page.goto('/tins'),
  'tins-rectangle': async (page) => {
    await openAndTap(page, '/tins', 'tin-from-shape-rectangle');
    await getControl(page, 'tin-from-size-input').fill('30');
    await getControl(page, 'tin-from-width-input').fill('20');
  },
  'tins-invalid': (page) => openAndFill(page, '/tins', 'tin-from-size-input', '3'),
  'tins-too-different': (page) => openAndFill(page, '/tins', 'tin-from-size-input', '5'),
  'tins-sizes-sheet': async (page) => {
    await page.goto('/tins');
    await tapButton(page, 'Common sizes, From tin');
  },

  'recipe-empty': (page) => page.goto('/recipe'),
  'recipe-editing': (page) => openAndFill(page, '/recipe', 'recipe-input', MIXED_RECIPE),
  'recipe-too-long': (page) =>
    openAndFill(page, '/recipe', 'recipe-input', '1 cup milk\n'.repeat(1001)),
  recipe: (page) => openAndTap(page, '/recipe', 'recipe-example-button'),
  'recipe-cups': async (page) => {
    await convertRecipe(page, MIXED_RECIPE);
    await tapControl(page, 'recipe-target-volume');
    await tapControl(page, 'multiplier-1.5');
  },
  'recipe-no-amounts': (page) => convertRecipe(page, 'Stir well and serve warm.'),
  'recipe-question-sheet': async (page) => {
    await convertRecipe(page, '1 tsp kosher salt');
    await tapButton(page, /kosher salt/);
  },
  'recipe-ingredient-sheet': async (page) => {
    await convertRecipe(page, '2 cups flour');
    await tapButton(page, /Plain flour/);
  },
  'recipe-clear-sheet': (page) =>
    openAndTap(page, '/recipe', 'recipe-example-button', 'recipe-clear-button'),

  settings: (page) => openWithPins(page, '/settings'),
  'settings-metric-no-pins': (page) => openAndTap(page, '/settings', 'cup-standard-metric'),
  'settings-clear-pins-sheet': async (page) => {
    await openWithPins(page, '/settings');
    await tapControl(page, 'clear-pins-button');
  },
  privacy: (page) => page.goto('/privacy'),
  about: (page) => page.goto('/about'),
};

/** Longer than the slowest animation, a spring. */
const ANIMATION_DELAY_MS = 900;

export async function openScene(page, sceneName) {
  await SCENES[sceneName](page);
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(ANIMATION_DELAY_MS);
}
