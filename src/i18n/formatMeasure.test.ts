import { convertQuantity } from '../lib/convert';
import { findIngredient } from '../lib/findIngredient';
import { roundConverterResult, roundQuantity } from '../lib/measure';
import { formatMeasure, spellMeasure } from './formatMeasure';

describe('formatMeasure', () => {
  it.each([
    [1, 'cup', 'flour-plain', 1, 'us', 'g', '120 g'],
    [1, 'cup', 'flour-plain', 1, 'metric', 'g', '127 g'],
    [1, 'cup', 'honey', 1, 'us', 'g', '339 g'],
    [1, 'cup', 'butter', 2, 'us', 'g', '454 g'],
    [250, 'ml', 'water', 1, 'us', 'g', '250 g'],
    [4, 'floz', 'honey', 1, 'us', 'g', '170 g'],
    [1, 'cup', 'flour-plain', 1, 'us', 'oz', '4.2 oz'],
    [1, 'cup', 'flour-plain', 1, 'us', 'lb', '0.26 lb'],
    [1, 'cup', 'flour-plain', 1, 'us', 'kg', '0.12 kg'],
    [1, 'cup', 'honey', 3, 'us', 'g', '1.0 kg'],
    [1, 'tsp', 'baking-powder', 1, 'us', 'g', '4.6 g'],
    [1, 'tsp', 'salt-table', 1, 'metric', 'g', '6.1 g'],
    [0.25, 'tsp', 'ginger-ground', 1, 'us', 'g', '0.45 g'],
    [1, 'tsp', 'salt-table', 1, 'us', 'oz', '0.21 oz'],
    [90, 'g', 'flour-plain', 1, 'us', 'cup', '¾ cup'],
    [120, 'g', 'flour-plain', 1, 'us', 'cup', '1 cup'],
    [240, 'g', 'flour-plain', 1, 'us', 'cup', '2 cups'],
    [135, 'g', 'flour-plain', 1, 'us', 'cup', '1⅛ cups'],
    [100, 'g', 'flour-plain', 1, 'us', 'cup', '¾ cup + 1 tbsp'],
    [70, 'g', 'flour-plain', 1, 'us', 'cup', '½ cup + 1 tbsp'],
    [35, 'g', 'flour-plain', 1, 'us', 'cup', '¼ cup + 2 tsp'],
    [50, 'g', 'flour-plain', 1, 'us', 'cup', '⅓ cup + 1 tbsp + 1 tsp'],
    [20, 'g', 'flour-plain', 1, 'us', 'cup', '2 tbsp + 2 tsp'],
    [5, 'g', 'flour-plain', 1, 'us', 'cup', '2 tsp'],
    [2, 'g', 'flour-plain', 1, 'us', 'cup', '¾ tsp'],
    [0.1, 'g', 'flour-plain', 1, 'us', 'cup', 'less than ⅛ tsp'],
    [90, 'g', 'flour-plain', 1, 'metric', 'cup', '⅔ cup + 1 tbsp'],
    [60, 'g', 'flour-plain', 1.5, 'us', 'cup', '¾ cup'],
    [61, 'g', 'yoghurt', 1, 'us', 'cup', '¼ cup'],
    [7, 'g', 'yeast-instant', 1, 'us', 'tsp', '2¼ tsp'],
    [100, 'g', 'butter', 1, 'us', 'tbsp', '7 tbsp'],
    [8, 'oz', 'butter', 1, 'us', 'cup', '1 cup'],
    [500, 'g', 'milk', 1, 'us', 'ml', '485 ml'],
    [1, 'lb', 'milk', 1, 'us', 'floz', '14.9 fl oz'],
    [8, 'tbsp', 'flour-plain', 1, 'us', 'cup', '½ cup'],
    [2, 'floz', 'flour-plain', 1, 'us', 'ml', '59 ml'],
    [1, 'lb', 'flour-plain', 1, 'us', 'g', '454 g'],
    [3, 'tbspAu', 'honey', 1, 'us', 'g', '86 g'],
    [3, 'tbspAu', 'honey', 1, 'metric', 'g', '86 g'],
    [1.5, 'stick', 'butter', 1, 'us', 'g', '170 g'],
    [170, 'g', 'butter', 1, 'us', 'stick', '1½ sticks'],
    [100, 'g', 'butter', 1, 'us', 'stick', '0.88 stick'],
    [86, 'g', 'honey', 1, 'us', 'tbspAu', '3 AU tbsp'],
    [999.5, 'ml', 'water', 1, 'us', 'g', '1.0 kg'],
    [999.4, 'ml', 'water', 1, 'us', 'g', '999 g'],
  ])(
    'formats %d %s of %s ×%d (%s) in %s as %s',
    (amount, fromUnit, ingredientId, multiplier, cupStandard, toUnit, expected) => {
      const source = { amount: amount * multiplier, unit: fromUnit };
      const result = convertQuantity(source, toUnit, findIngredient(ingredientId), cupStandard);

      expect(
        formatMeasure(roundConverterResult({ amount: result, unit: toUnit }, cupStandard)),
      ).toBe(expected);
    },
  );
});

describe('spellMeasure', () => {
  it.each([
    [120, 'g', '120 grams'],
    [1, 'cup', '1 cup'],
    [1.5, 'cup', '1 and one half cups'],
    [0.83, 'cup', 'three quarters cup plus 1 tablespoon'],
    [0.26, 'lb', '0.26 pounds'],
    [0.01, 'tsp', 'less than one eighth teaspoon'],
  ])('spells %d %s as %j', (amount, unit, expected) => {
    expect(spellMeasure(roundQuantity({ amount, unit }, 'us'))).toBe(expected);
  });
});
