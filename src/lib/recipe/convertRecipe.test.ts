import * as fc from 'fast-check';

import { INGREDIENTS } from '../../data/ingredients';
import { convertRecipe } from './convertRecipe';

const OPTIONS = { target: 'weight', cupStandard: 'us', multiplier: 1 };
const RECIPE = [
  '2¼ cups plain flour',
  '1 stick butter, softened',
  '¾ cup packed brown sugar',
  '150ml/5fl oz milk',
  '2 large eggs',
  '1 tsp kosher salt',
  'Bake at 375°F.',
];

function listWeights(text) {
  return convertRecipe(text, OPTIONS)
    .filter((line) => line.kind !== 'text')
    .map(({ kind, grams, ingredientId }) => ({ kind, grams, ingredientId }));
}

describe('a whole recipe', () => {
  test('has one line of the right kind per source line', () => {
    const lines = convertRecipe(RECIPE.join('\n'), OPTIONS);
    expect(lines.map((line) => line.kind)).toEqual([
      'converted',
      'converted',
      'converted',
      'converted',
      'scaled',
      'unresolved',
      'temperature',
    ]);
  });

  test('keeps the text of a line, apart from the space around it', () => {
    const [line] = convertRecipe('  ▢ ½  CUP <b>Crème</b> fraîche\t', OPTIONS);
    expect(line.text).toBe('▢ ½  CUP <b>Crème</b> fraîche');
  });

  test.each([
    ['CRLF', RECIPE.join('\r\n')],
    ['CR', RECIPE.join('\r')],
    ['blank lines', RECIPE.join('\n \n\n')],
    ['a title', ['Sunday biscuits', ...RECIPE].join('\n')],
    ['a byte order mark', `\ufeff${RECIPE.join('\n')}`],
    ['upper case', RECIPE.join('\n').toUpperCase()],
    ['non-breaking spaces', RECIPE.join('\n').replaceAll(' ', '\u00a0')],
    ['a numbered list', RECIPE.map((line, index) => `${index + 1}. ${line}`).join('\n')],
    ...['- ', '* ', '•', '▢ ', '- [x] ', '🧁 '].map((bullet) => [
      `the bullet "${bullet}"`,
      RECIPE.map((line) => bullet + line).join('\n'),
    ]),
  ])('gives the same weights with %s', (_, text) => {
    expect(listWeights(text)).toEqual(listWeights(RECIPE.join('\n')));
  });

  test('loses no line beyond the size limits', () => {
    const text = `${'1 cup milk\n'.repeat(1200)}${'1 '.repeat(30_000)}`;
    expect(convertRecipe(text, OPTIONS)).toHaveLength(1201);
  });

  test.each(INGREDIENTS.map(({ name, id }) => [name, id]))(
    'identifies %s by its name',
    (name, id) => {
      expect(convertRecipe(`1 tbsp ${name}`, OPTIONS)[0].ingredientId).toBe(id);
    },
  );

  test('identifies every unambiguous alias', () => {
    const unmatchedAliases = INGREDIENTS.flatMap(({ id, aliases }) =>
      aliases.filter((alias) => convertRecipe(`1 tbsp ${alias}`, OPTIONS)[0].ingredientId !== id),
    );
    expect(unmatchedAliases).toEqual(['corn flour', 'coarse salt']);
  });
});

describe('text lines', () => {
  test.each([
    'Serves 6',
    'Makes about 3 cups',
    'Yield: 2 lb',
    'Prep time: 20 mins',
    '25 minutes',
    '8 servings',
    'Protein: 6 g',
    '10-inch tart shell',
    '20 x 30cm tray',
    '1 lb loaf tin',
    '85% dark chocolate',
    '00 flour',
    'A pinch of salt',
    'Oil, for frying',
    'Step 3',
    '3. Whisk for 2 minutes.',
    '4) Add 1 cup milk',
    '2 Cream the butter with the sugar.',
    '5 Fold in the flour',
    'Stir in 2 cups flour.',
    'Cream 1 cup butter until pale.',
    'Butter 2 cake tins.',
    'One of our favourites',
    'Two hours ahead, soak the fruit.',
    '300g tin x 2',
    '110/4oz sugar',
    '0 g flour',
    'constructor',
    '__proto__',
  ])('%s is text', (text) => {
    expect(convertRecipe(text, OPTIONS)[0].kind).toBe('text');
  });

  test.each([
    ['For the filling:', true],
    ['To decorate', true],
    ['METHOD', true],
    ['## Dough', true],
    ['For a softer crumb, rest the dough.', false],
    ['Salt', false],
  ])('%s has isHeading %s', (text, isHeading) => {
    expect(convertRecipe(text, OPTIONS)[0]).toMatchObject({ kind: 'text', isHeading });
  });
});

describe('properties', () => {
  const fragment = fc.constantFrom(
    ...'1 2 ½ 11/2 1,250 1/0 0 400 half a cup T tbsp g oz lb pint stick x plus minus or to each heaped can flour butter milk eggs kosher salt oven °F fan gas constructor ( ) , / - : .'.split(
      ' ',
    ),
  );
  const recipeLikeLine = fc
    .array(fragment, { minLength: 1, maxLength: 10 })
    .map((fragments) => fragments.join(' '));
  const measuredLine = fc
    .tuple(fc.constantFrom('1 cup', '2', '3 oz', '1-2 tbsp', '2 x 50g'), recipeLikeLine)
    .map((parts) => parts.join(' '));
  const anyLine = fc.oneof(recipeLikeLine, measuredLine);
  const target = fc.constantFrom('weight', 'volume');

  test('arbitrary text never throws and never loses a line', () => {
    const singleLine = fc
      .string({ unit: 'binary' })
      .map((text) => text.replace(/[\n-\r\u0085\u2028\u2029]/g, ''));
    fc.assert(
      fc.property(fc.array(fc.oneof(singleLine, anyLine)), target, (lines, target) => {
        const result = convertRecipe(lines.join('\n'), { ...OPTIONS, target });
        expect(result.map((line) => line.text)).toEqual(
          lines.map((line) => line.trim()).filter(Boolean),
        );
      }),
    );
  });

  test('a weight is positive and proportional to the multiplier', () => {
    fc.assert(
      fc.property(anyLine, fc.double({ min: 0.1, max: 10, noNaN: true }), (text, multiplier) => {
        const [line] = convertRecipe(text, OPTIONS);
        fc.pre(line.kind === 'converted');
        expect(line.grams).toBeGreaterThan(0);
        expect(convertRecipe(text, { ...OPTIONS, multiplier })[0].grams / line.grams).toBeCloseTo(
          multiplier,
        );
      }),
    );
  });

  test('answering the questions of a line resolves it', () => {
    fc.assert(
      fc.property(anyLine, target, (text, target) => {
        let [line] = convertRecipe(text, { ...OPTIONS, target });
        for (let answerCount = 0; answerCount < 6 && line.kind === 'unresolved'; answerCount += 1) {
          const corrections = new Map([[line.correctionKey, line.choices.at(-1).correction]]);
          [line] = convertRecipe(text, { ...OPTIONS, target, corrections });
        }
        expect(line.kind).not.toBe('unresolved');
      }),
      { numRuns: 500 },
    );
  });
});
