import { roundToFraction } from '../fractions';
import { formatDecimal } from '../rounding';
import type { Unit } from '../units';
import type { NumberReadings } from './parseNumber';
import type { WrittenUnit } from './parseUnit';
import type { Term, WrittenQuantity } from './writtenQuantity';

const SMALLEST_FRACTION = 1 / 8;
/** Metric amounts are written as decimals, with at most this many places. */
const METRIC_DECIMALS: Partial<Record<Unit, number>> = { g: 0, ml: 0, kg: 2 };
const LARGE_METRIC_UNIT_DECIMALS = 2;

function formatAmount(amount: number, unit: WrittenUnit | null): string {
  const { size, readings } = unit?.definition ?? {};
  const decimalCount = size && !readings ? METRIC_DECIMALS[size.unit] : undefined;
  if (decimalCount !== undefined) {
    return formatDecimal(amount, size?.amount === 1 ? decimalCount : LARGE_METRIC_UNIT_DECIMALS);
  }
  // Below ⅛, the nearest fraction would be 0 or up to twice the amount.
  return amount < SMALLEST_FRACTION ? formatDecimal(amount, 2) : roundToFraction(amount).text;
}

/** Returns the unit as written, with a full name in the singular or plural that amountText needs. */
function inflectUnit({ text, definition }: WrittenUnit, amountText: string): string {
  const singular = text.replace(/s$/i, '');
  if (!definition.names.some((name) => singular.toLowerCase().endsWith(name))) return text;
  const isPlural = /^[1-9]/.test(amountText) && amountText !== '1';
  if (!isPlural) return singular;
  return singular + (singular === singular.toUpperCase() ? 'S' : 's');
}

/** Formats a quantity times multiplier in its original units: "1½ cups", "2 cups + 4 tbsp", "6–8". */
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
