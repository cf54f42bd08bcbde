import { assert, constantFrom, double, property } from 'fast-check';

import {
  formatFieldAmount,
  roundConverterResult,
  roundExactQuantity,
  roundQuantity,
} from './measure';
import { CUP_STANDARDS, MILLILITRES_PER_UNIT, VOLUME_UNITS, WEIGHT_UNITS } from './units';

const anyUnit = constantFrom(...VOLUME_UNITS, ...WEIGHT_UNITS, 'stick');
const anyCupStandard = constantFrom(...CUP_STANDARDS);

/** Draws values evenly across orders of magnitude. */
function createLogarithmicArbitrary(minimumExponent, maximumExponent) {
  return double({ min: 1, max: 2, noNaN: true }).map(
    (position) => 10 ** (minimumExponent + (position - 1) * (maximumExponent - minimumExponent)),
  );
}

describe('roundConverterResult', () => {
  it('never displays a positive amount as zero', () => {
    assert(
      property(
        createLogarithmicArbitrary(-36, 8),
        anyUnit,
        anyCupStandard,
        (amount, unit, cupStandard) => {
          const { terms } = roundConverterResult({ amount, unit }, cupStandard);
          expect(terms.map(({ text }) => text).join('')).toMatch(/[1-9⅛¼⅓½⅔¾]/);
        },
      ),
    );
  });

  it('is within 5% for cups and tablespoons from 1 tbsp up', () => {
    assert(
      property(
        createLogarithmicArbitrary(0, 2),
        constantFrom('cup', 'tbsp'),
        anyCupStandard,
        (tablespoons, unit, cupStandard) => {
          const sizes = MILLILITRES_PER_UNIT[cupStandard];
          const millilitres = tablespoons * sizes.tbsp;
          const { terms } = roundConverterResult(
            { amount: millilitres / sizes[unit], unit },
            cupStandard,
          );
          const displayedMillilitres = terms.reduce(
            (sum, term) => sum + term.value * sizes[term.unit],
            0,
          );
          expect(Math.abs(displayedMillilitres / millilitres - 1)).toBeLessThanOrEqual(0.05 + 1e-9);
        },
      ),
      { numRuns: 3000 },
    );
  });
});

describe('roundQuantity', () => {
  it('keeps grams above 1000 as grams', () => {
    expect(roundQuantity({ amount: 1049, unit: 'g' }, 'us').terms).toMatchObject([
      { text: '1049', unit: 'g' },
    ]);
  });
});

describe('roundExactQuantity', () => {
  it.each([
    [119.9562, '119.96'],
    [1049, '1049'],
    [0.0046, '0.0046'],
  ])('rounds %d to %s', (amount, text) => {
    expect(roundExactQuantity({ amount, unit: 'g' }).terms).toMatchObject([{ text, unit: 'g' }]);
  });
});

describe('formatFieldAmount', () => {
  it.each([
    [119.96, '120'],
    [113.45, '113'],
    [0.7503, '¾'],
    [2.499, '2½'],
    [0.8336, '0.83'],
    [4.6, '4.6'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatFieldAmount(amount)).toBe(expected);
  });
});
