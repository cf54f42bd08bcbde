import { convertRecipe } from './convertRecipe';

function convertLine(text, options) {
  return convertRecipe(text, { target: 'weight', cupStandard: 'us', multiplier: 1, ...options })[0];
}

function testGrams(cases) {
  test.each(cases)('%s is %d g', (text, grams) => {
    expect(convertLine(text).grams).toBeCloseTo(grams, 0);
  });
}

describe('numbers', () => {
  testGrams([
    ['1¾ cups flour', 210],
    ['1-3/4 cups flour', 210],
    ['1 and 3/4 cups flour', 210],
    ['1 & 3/4 cups flour', 210],
    ['1,75 cups flour', 210],
    ['.5 cup flour', 60],
    ['One cup flour', 120],
    ['a cup of flour', 120],
    ['half a cup of flour', 60],
    ['two-thirds cup flour', 80],
    ['one and a half cups flour', 180],
    ['3/4 of a cup flour', 90],
    ['approx. 2 cups flour', 240],
    ['1 000 g flour', 1000],
    ['1.125 kg flour', 1125],
  ]);
});

describe('units', () => {
  testGrams([
    ['2 c. water', 473],
    ['2 T water', 30],
    ['2 t water', 10],
    ['2 Tbs. water', 30],
    ['2TBSP WATER', 30],
    ['3 dessertspoons water', 30],
    ['2 fl. oz. water', 59],
    ['2 fluid ounces water', 59],
    ['0.75 l water', 750],
    ['25cl water', 250],
    ['2 oz honey', 57],
    ['2 lbs. honey', 907],
    ['½ stick butter', 57],
    ['2 level tbsp water', 30],
    ['3 x 15ml tablespoons water', 45],
    ['10 fl oz (275 ml) water', 275],
    ['2 ¼-oz. envelopes dry yeast', 14],
  ]);

  test('the cup standard sets the size of a cup', () => {
    expect(convertLine('1 cup water', { cupStandard: 'metric' }).grams).toBeCloseTo(250);
  });
});

describe('sums and differences', () => {
  testGrams([
    ['1 cup + 2 tbsp flour', 135],
    ['1 cup flour, plus 2 tbsp', 135],
    ['1 cup minus 2 tbsp flour', 105],
    ['1 cup - 2 tbsp flour', 105],
    ['2lb 4oz flour', 1021],
    ['1 stick plus 2 tbsp butter', 142],
    ['1 cup (130 g) plus 2 tbsp (20 g) flour', 150],
    ['2 cups flour, plus 1 tbsp (260 g)', 260],
    ['½ cup 8 tbsp butter', 113],
  ]);
});

describe('stated weights', () => {
  testGrams([
    ['2 cups (260g) plain flour (spooned & levelled)', 260],
    ['8oz/225g sugar', 225],
    ['1/2 cup (8 Tbsp; 115g) butter', 115],
    ['1 cup oats, about 100 g', 100],
    ['1 heaped cup (150 g) flour', 150],
    ['12 g kosher salt', 12],
    ['4 eggs (200 g)', 200],
    ['2 large (110g) eggs', 110],
    ['3 pears, about 1 lb', 454],
    ['2 sticks (4 oz each) butter', 227],
  ]);

  test.each([
    ['1 cup (130 g) flour', true],
    ['1 cup flour', false],
  ])('%s has isWeightStated %s', (text, isWeightStated) => {
    expect(convertLine(text).isWeightStated).toBe(isWeightStated);
  });

  test('an unknown ingredient keeps its name and has no id', () => {
    expect(convertLine('200g/7oz fondant, rolled')).toMatchObject({
      grams: 200,
      ingredientId: null,
      name: 'fondant, rolled',
    });
  });
});

describe('equivalent volumes', () => {
  testGrams([
    ['1 pint/570ml water', 570],
    ['240ml/8oz milk', 247],
  ]);
});

describe('package sizes', () => {
  testGrams([
    ['2 x 400g tins peaches', 800],
    ['3 (4 oz) bars chocolate', 340],
    ['1 can (14 oz) condensed milk', 397],
    ['14-ounce can condensed milk', 397],
    ['Two 8-ounce blocks cream cheese', 454],
    ['2-8 oz. cream cheese', 454],
    ['½ (12 ounce) bag chocolate chips', 170],
    ['2 trout (about 300 g each)', 600],
    ['2 trout each weighing 300g', 600],
    ['4 fillets (600 g total)', 600],
    ['2 (8 oz) packs cream cheese (450 g)', 454],
  ]);
});

describe('the name before the amount', () => {
  testGrams([
    ['Flour: 1½ cups', 180],
    ['Flour - 1½ cups', 180],
    ['Flour (1½ cups)', 180],
    ['Flour\t180\tg', 180],
    ['Butter, soft: 1 cup (230 g)', 230],
    ['Topping: 1½ cups flour', 180],
    ['Optional: 1½ cups flour', 180],
  ]);
});

describe('prices and footnote marks', () => {
  testGrams([
    ['1 cup flour ($0.14)', 120],
    ['1 cup flour £0.14', 120],
    ['1 cup flour**', 120],
    ['1 cup flour²', 120],
    ['1 cup flour (Note 2)', 120],
  ]);
});

describe('further amounts', () => {
  test.each([
    '1 cup flour, plus 2 tbsp for the board',
    '1 cup flour, plus 2 tbsp (15 g) for the board',
    '1 cup flour (20 g for the board)',
    '1 cup flour plus 25g/1oz cocoa',
    '1 cup flour or 100g/4oz ground almonds',
    '1 cup flour, mixed with 50 g sugar',
  ])('%s converts the first amount and reports the other', (text) => {
    expect(convertLine(text)).toMatchObject({
      grams: expect.closeTo(120, 0),
      hasExtraAmount: true,
    });
  });

  test('"plus more" is not an amount', () => {
    expect(convertLine('1 cup flour, plus more for the board').hasExtraAmount).toBe(false);
  });
});

describe('ranges', () => {
  test.each([
    ['2–3 cups flour', '240', '360'],
    ['1 to 1 1/2 cups flour', '120', '180'],
    ['2 tbsp to ¼ cup flour', '15', '30'],
    ['100g-150g/4-5oz flour', '100', '150'],
    ['1 cup plus 2 or 4 tbsp flour', '135', '150'],
    ['2-3 x 100g bars chocolate', '200', '300'],
  ])('%s is %s to %s g', (text, minimumText, maximumText) => {
    const { measure, maximumMeasure } = convertLine(text);
    expect([measure.terms[0].text, maximumMeasure.terms[0].text]).toEqual([
      minimumText,
      maximumText,
    ]);
  });
});
