import { convertRecipe } from './convertRecipe';

function convertLine(text, options) {
  return convertRecipe(text, { target: 'weight', cupStandard: 'us', multiplier: 1, ...options })[0];
}

function formatMeasure({ terms }) {
  return terms.map((term) => `${term.text} ${term.unit}`).join(' + ');
}

describe('the weight target', () => {
  test('multiplies a stated weight and keeps it in grams', () => {
    expect(formatMeasure(convertLine('4 cups (500 g) flour', { multiplier: 3 }).measure)).toBe(
      '1500 g',
    );
  });

  test('uses weightUnit', () => {
    expect(formatMeasure(convertLine('1 stick butter', { weightUnit: 'oz' }).measure)).toBe(
      '4.0 oz',
    );
  });
});

describe('the volume target', () => {
  test.each([
    ['240 g flour', 1, '2 cup'],
    ['30 ml milk', 1, '2 tbsp'],
    ['1 stick butter', 1, '½ cup'],
    ['1 cup (150 g) flour', 1, '1 cup'],
    ['1½ tbsp honey', 1, '1½ tbsp'],
    ['2 cups plus 1 tbsp flour', 2, '4 cup + 2 tbsp'],
    ['1 cup minus 2 tbsp flour', 1, '¾ cup + 2 tbsp'],
    ['⅓ cup sugar', 0.5, '2 tbsp + 2 tsp'],
  ])('%s at ×%d is %s', (text, multiplier, expectedText) => {
    expect(formatMeasure(convertLine(text, { target: 'volume', multiplier }).measure)).toBe(
      expectedText,
    );
  });

  test.each([
    ['200 g fondant', '200 g'],
    ['140 g (1 cup) peas', '1 cup'],
    ['3 eggs (150 g)', '3'],
    ['1 tsp kosher salt', '1 tsp'],
  ])('%s stays %s', (text, quantityText) => {
    expect(convertLine(text, { target: 'volume' })).toMatchObject({ kind: 'scaled', quantityText });
  });

  test.each([
    ['10 g kosher salt', 'saltBrand'],
    ['100 g pecan halves', 'preparation'],
  ])('%s asks about %s', (text, reason) => {
    expect(convertLine(text, { target: 'volume' }).reason).toBe(reason);
  });
});

describe('scaled lines', () => {
  test.each([
    ['3 large eggs', 0.5, '1½', 'large eggs'],
    ['2-3 pears', 2, '4–6', 'pears'],
    ['Eggs: 2', 2, '4', 'Eggs'],
    ['Juice of 1 lime', 2, '2', 'lime, juice'],
    ['1 8-inch pastry case', 2, '2', '8-inch pastry case'],
    ['1 T-bone steak', 2, '2', 'T-bone steak'],
    ['1 cup of oat milk', 1.5, '1½ cups', 'oat milk'],
    ['2 teaspoons mace', 0.5, '1 teaspoon', 'mace'],
    ['1 heaped tbsp tahini', 2, '2 heaped tbsp', 'tahini'],
    ['1 cup plus 1 tbsp cider', 2, '2 cups + 2 tbsp', 'cider'],
    ['150ml/5fl oz sherry', 1.5, '225 ml', 'sherry'],
    ['2 ounces lime juice', 2, '4 ounces', 'lime juice'],
    ['8 oz (240 ml) coffee', 2, '16 oz', 'coffee'],
    ['1 pint cherries', 1, '1 pint', 'cherries'],
    ['⅛ tsp cloves', 0.5, '0.063 tsp', 'cloves'],
    ['2 (330 ml) bottles stout', 2, '4', '(330 ml) bottles stout'],
  ])('%s at ×%d is "%s" of "%s"', (text, multiplier, quantityText, name) => {
    expect(convertLine(text, { multiplier })).toMatchObject({ kind: 'scaled', quantityText, name });
  });

  test('a count has the reason "count"', () => {
    expect(convertLine('2 bananas').reason).toBe('count');
  });

  test('a second count is reported', () => {
    expect(convertLine('2 eggs, plus 1 yolk').hasExtraAmount).toBe(true);
  });
});
