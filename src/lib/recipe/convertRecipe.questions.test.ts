import { convertRecipe } from './convertRecipe';

function convertLine(text, options) {
  return convertRecipe(text, { target: 'weight', cupStandard: 'us', multiplier: 1, ...options })[0];
}

function correctLine(text, correction, options) {
  const corrections = new Map([[convertLine(text).correctionKey, correction]]);
  return convertLine(text, { corrections, ...options });
}

describe('questions', () => {
  test.each([
    ['1,500 g sugar', 'amount', ['1.5', '1500']],
    ['1.500 ml water', 'amount', ['1.5', '1500']],
    ['11/2 cups flour', 'amount', ['180', '660']],
    ['1 250 g flour', 'amount', ['250', '1250']],
    ['2 1/4-ounce packets gelatine', 'amount', ['14', '64']],
    ['25g/10oz flour', 'amount', ['25', '283']],
    ['1 pint water', 'unit', ['473', '568']],
    ['1 quart water', 'unit', ['946', '1137']],
    ['2 T SALT', 'unit', ['36', '12']],
    ['8 oz milk', 'unit', ['227', '244']],
    ['2 salmon fillets (200 g)', 'weightScope', ['400', '200']],
    ['2 (500 ml) cups chicken stock or water', 'weightScope', ['1000', '500']],
    ['3 eggs (50 g)', 'weightScope', ['150', '50']],
    ['3 tsp kosher salt', 'saltBrand', ['8', '16']],
    ['3 tsp salt (kosher)', 'saltBrand', ['8', '16']],
    ['3 tsp coarse salt', 'ingredient', ['17', '8', '16']],
    ['3 tsp sea salt', 'ingredient', ['18', '8.8', '17']],
    ['1 cup honey or sesame oil', 'alternatives', ['339']],
    ['1 cup corn flour', 'ingredient', ['128', '156']],
    ['1 cup breadcrumbs', 'ingredient', ['108']],
    ['1 cup honey or sugar', 'alternatives', ['339', '198']],
    ['1 cup raisins or dried cherries', 'alternatives', ['149']],
    ['1 cup milk (rice or oat)', 'alternatives', ['244']],
    ['1 heaped cup flour', 'notLevel', ['120']],
    ['a scant 1/2 cup flour', 'notLevel', ['60']],
    ['1 cup flour (rounded)', 'notLevel', ['120']],
    ['1 cup brown sugar, loosely packed', 'preparation', ['213']],
    ['1 cup brown sugar, not packed', 'preparation', ['213']],
    ['1 cup sifted icing sugar', 'preparation', ['114']],
    ['1 cup icing sugar, sifted before measuring', 'preparation', ['114']],
    ['1 cup pecan halves', 'preparation', ['114']],
    ['1 cup whipped cream', 'preparation', ['238']],
    ['1 cup rice, cooked', 'preparation', ['185']],
  ])('%s asks about %s and offers %j g', (text, reason, expectedGrams) => {
    const line = convertLine(text);
    expect(line).toMatchObject({ kind: 'unresolved', reason });
    expect(line.choices.map(({ result }) => result.measure.terms[0].text)).toEqual(expectedGrams);
  });

  test('an amount choice names its reading', () => {
    expect(convertLine('1,250 g flour').choices.map((choice) => choice.amountText)).toEqual([
      '1.25 g',
      '1250 g',
    ]);
  });

  test('a choice that leads to another question has no result', () => {
    expect(convertLine('1 heaped tsp kosher salt').choices[0].result).toBeNull();
  });

  test('the second answer for a line includes the first', () => {
    const text = '1 heaped tsp kosher salt';
    const line = correctLine(text, convertLine(text).choices[1].correction);
    expect(line.choices[0].correction).toEqual({
      ingredientId: 'salt-kosher-morton',
      treatAsLevel: true,
    });
  });
});

describe('corrections', () => {
  test.each(['1 cup flour', '1 cup oat milk', '1 cup kosher salt', '1 cup pecan halves'])(
    'an ingredient applies to %s',
    (text) => {
      expect(correctLine(text, { ingredientId: 'water' })).toMatchObject({
        ingredientId: 'water',
        grams: expect.closeTo(236.6),
      });
    },
  );

  test('a correction survives a change of multiplier, cup standard and other lines', () => {
    const corrections = new Map([
      [convertLine('1 cup whey').correctionKey, { ingredientId: 'water' }],
    ]);
    const lines = convertRecipe('2 eggs\n1 cup whey', {
      target: 'weight',
      cupStandard: 'metric',
      multiplier: 2,
      corrections,
    });
    expect(lines[1].grams).toBeCloseTo(500);
  });

  test('a line carries its correction', () => {
    expect(correctLine('1 cup whey', { ingredientId: 'milk' }).correction).toEqual({
      ingredientId: 'milk',
    });
  });

  test('keepAsWritten multiplies the original unit', () => {
    expect(correctLine('1 pint milk', { keepAsWritten: true }, { multiplier: 2 })).toMatchObject({
      kind: 'scaled',
      quantityText: '2 pints',
      reason: 'keptAsWritten',
    });
  });

  test('keepAsWritten leaves an ambiguous number as text', () => {
    expect(correctLine('1,250 g flour', { keepAsWritten: true }).kind).toBe('text');
  });

  test('an ingredient overrides keepAsWritten', () => {
    expect(correctLine('1 cup whey', { keepAsWritten: true, ingredientId: 'milk' }).kind).toBe(
      'converted',
    );
  });

  test('an unknown ingredient id is ignored', () => {
    expect(correctLine('1 cup flour', { ingredientId: 'removed' }).ingredientId).toBe(
      'flour-plain',
    );
  });

  test.each([
    ['1 cup whey', true],
    ['90 g fondant', true],
    ['1 pint milk', true],
    ['2 eggs', false],
    ['2 sticks celery', false],
    ['Method', false],
  ])('%s has acceptsIngredient %s', (text, acceptsIngredient) => {
    expect(convertLine(text).acceptsIngredient).toBe(acceptsIngredient);
  });
});
