import { convertRecipe } from './convertRecipe';

function listKinds(lines) {
  const options = { target: 'weight', cupStandard: 'us', multiplier: 2 };
  return convertRecipe(lines.join('\n'), options).map((line) => line.kind);
}

describe('nutrition facts', () => {
  test.each([
    [['kcal 410', 'fat 21g', 'sugars 30g', 'protein 6g', 'low in salt 0.4g']],
    [['Polyunsaturated Fat: 2g 3%', 'Sugar: 18g']],
    [['410 calories', '21g fat', '48g carbs', '30g sugar']],
  ])('%j are text', (lines) => {
    expect(listKinds(lines)).toEqual(lines.map(() => 'text'));
  });

  test('sugar, fat and salt outside a table are ingredients', () => {
    expect(listKinds(['Sugar: 18g', '50g fat', 'salt 4g'])).toEqual(Array(3).fill('converted'));
  });

  test('a line in another word order ends the table', () => {
    expect(listKinds(['Calories: 410', '200g sugar'])).toEqual(['text', 'converted']);
  });
});

describe('a number without a unit', () => {
  test.each([
    '3 Cream butter and sugar until pale.',
    '5 Roll out to 3mm thick.',
    '6 Store in an airtight tin.',
    'Storage: 3 days in the fridge',
    '4.8 from 120 votes',
    '20m prep',
  ])('counts nothing in %s', (text) => {
    expect(listKinds([text])).toEqual(['text']);
  });

  test.each([
    '1 roll puff pastry.',
    '6 Cream crackers',
    '2 day-old rolls',
    '1 store-bought pie crust',
  ])('counts an ingredient in %s', (text) => {
    expect(listKinds([text])).toEqual(['scaled']);
  });
});
