import { roundToFraction } from '../fractions';
import { formatDecimal } from '../rounding';
import type { Unit } from '../units';
import type { NumberReadings } from './parseNumber';
import type { WrittenUnit } from './parseUnit';
import type { Term, WrittenQuantity } from './writtenQuantity';

const SMALLEST_FRACTION = 1 / 8;
const METRIC_UNITS: readonly Unit[] = ['g', 'kg', 'ml'];

function formatAmount(amount: number, unit: WrittenUnit | null): string {
  const { size, readings } = unit?.definition ?? {};
  // Metric amounts are decimals with about three significant digits: 1.25, 12.5, 125.
  if (size && !readings && METRIC_UNITS.includes(size.unit)) {
    return formatDecimal(amount, Math.max(0, 3 - String(Math.floor(amount)).length));
  }
  // Below ⅛, the nearest fraction would be 0 or up to twice the amount.
  return amount < SMALLEST_FRACTION ? formatDecimal(amount, 2) : roundToFraction(amount).text;
}

/**
 * Returns the unit as written, with a full name in the singular or plural that amountText needs.
 */
function inflectUnit({ text, definition }: WrittenUnit, amountText: string): string {
  const singular = text.replace(/s$/i, '');
  if (!definition.names.some((name) => singular.toLowerCase().endsWith(name))) return text;
  const isPlural = /^[1-9]/.test(amountText) && amountText !== '1';
  if (!isPlural) return singular;
  return singular + (singular === singular.toUpperCase() ? 'S' : 's');
}

/**
 * Formats a quantity times multiplier in its original units: "1½ cups", "2 cups + 4 tbsp", "6–8".
 */
export function formatQuantity(
  { minimum, maximum }: WrittenQuantity,
  multiplier: number,
  reading: keyof NumberReadings,
): string {
  const formatSum = (terms: readonly Term[], omitsUnit: boolean): string =>
    terms
      .map(({ readings, unit, sign }, index) => {
        const operator = sign === 1 ? ' + ' : ' − ';
        const amountText = formatAmount(readings[reading] * multiplier, unit);
        const unitText = unit && !omitsUnit ? ` ${inflectUnit(unit, amountText)}` : '';
        return `${index > 0 ? operator : ''}${amountText}${unitText}`;
      })
      .join('');

  if (maximum === null) return formatSum(minimum, false);
  const sharesUnit =
    minimum.length === 1 && minimum[0]?.unit?.definition === maximum[0]?.unit?.definition;
  return `${formatSum(minimum, sharesUnit)}–${formatSum(maximum, false)}`;
}
