import { formatDecimal, roundToDecimals } from './rounding';

describe('roundToDecimals', () => {
  it.each([
    [2.5, 0, 3],
    [1.005, 2, 1.01],
    [8.345, 2, 8.35],
    [1.0049, 2, 1],
  ])('rounds %d to %d decimals as %d', (value, decimalCount, expected) => {
    expect(roundToDecimals(value, decimalCount)).toBe(expected);
  });
});

describe('formatDecimal', () => {
  it.each([
    [4.6, '4.6'],
    [0.45, '0.45'],
    [0.00123, '0.0012'],
  ])('keeps two significant digits of %d', (value, expected) => {
    expect(formatDecimal(value, 0)).toBe(expected);
  });

  it.each([
    [5.01, '5'],
    [9.96, '10'],
    [0.1, '0.1'],
  ])('drops added trailing zeros of %d', (value, expected) => {
    expect(formatDecimal(value, 0)).toBe(expected);
  });

  it('keeps trailing zeros up to minimumDecimals', () => {
    expect(formatDecimal(2, 2, 2)).toBe('2.00');
  });

  it('prints no thousands separator', () => {
    expect(formatDecimal(1234567.891, 2)).toBe('1234567.89');
  });
});
