import { createCustomMultiplier, getBatchHint, isApplicableMultiplier } from './multipliers';

describe('getBatchHint', () => {
  it.each([
    [1.3225, 1.5],
    [1.1, 1],
    [0.44, 0.5],
    [3.5, 3],
  ])('puts %d near the ×%d button', (value, expected) => {
    expect(getBatchHint(value)).toMatchObject({ kind: 'near', nearest: { value: expected } });
  });

  it.each([
    [0.76, 0.5, 1],
    [2.5, 2, 3],
    [0.3, undefined, 0.5],
    [4, 3, undefined],
  ])('puts %d between %s and %s', (value, expectedLower, expectedUpper) => {
    const { kind, lower, upper } = getBatchHint(value);
    expect([kind, lower?.value, upper?.value]).toEqual(['between', expectedLower, expectedUpper]);
  });
});

describe('createCustomMultiplier', () => {
  it('rounds the text but not the value', () => {
    expect(createCustomMultiplier(1.3225)).toEqual({ value: 1.3225, text: '1.32', isCustom: true });
  });
});

describe('isApplicableMultiplier', () => {
  it.each([
    [0.09, false],
    [0.3 / 3, true],
    [10, true],
    [10.01, false],
  ])('for %d is %s', (value, expected) => {
    expect(isApplicableMultiplier(value)).toBe(expected);
  });
});
