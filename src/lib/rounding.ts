/** Relative margin that absorbs binary floating-point error, as in 1.005 * 100 = 100.4999…. */
const FLOAT_MARGIN = 1 + 1e-12;
const MINIMUM_SIGNIFICANT_DIGITS = 2;

/** Rounds a non-negative value to a multiple of step. An exact half rounds up. */
export function roundToStep(value: number, step: number): number {
  return Math.round((value / step) * FLOAT_MARGIN) * step;
}

/** Rounds a non-negative value to decimalCount decimals. An exact half rounds up. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return roundToStep(value * factor, 1) / factor;
}

/** Rounds a non-negative value down to an integer, treating 2.9999999999999996 as 3. */
export function floorToInteger(value: number): number {
  return Math.floor(value * FLOAT_MARGIN);
}

/** Whether approximation differs from exactValue by at most the relative tolerance. */
export function isWithinTolerance(
  approximation: number,
  exactValue: number,
  tolerance: number,
): boolean {
  return Math.abs(approximation - exactValue) <= exactValue * tolerance * FLOAT_MARGIN;
}

/**
 * Formats a non-negative value with maximumDecimals decimals, or with more when two significant
 * digits need them. Trailing zeros beyond minimumDecimals are dropped.
 */
export function formatDecimal(
  value: number,
  maximumDecimals: number,
  minimumDecimals: number = 0,
): string {
  const magnitude = value > 0 ? Math.floor(Math.log10(value)) : 0;
  const decimalCount = Math.max(maximumDecimals, MINIMUM_SIGNIFICANT_DIGITS - 1 - magnitude);
  const [integerDigits = '', decimalDigits = ''] = roundToDecimals(value, decimalCount)
    .toFixed(decimalCount)
    .split('.');
  const keptDigits = decimalDigits.replace(/0+$/, '').padEnd(minimumDecimals, '0');
  return keptDigits === '' ? integerDigits : `${integerDigits}.${keptDigits}`;
}
