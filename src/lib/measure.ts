import type { Quantity } from './convert';
import { FRACTION_TOLERANCE, splitIntoCupsAndSpoons } from './cupsAndSpoons';
import { formatFractionOrDecimal, roundToFraction } from './fractions';
import { formatDecimal, isWithinTolerance, roundToDecimals, roundToStep } from './rounding';
import { type CupStandard, GRAMS_PER_UNIT, type Unit } from './units';

export interface MeasureTerm {
  /** The displayed amount as a number; it selects the singular or plural unit name. */
  value: number;
  text: string;
  unit: Unit;
}

/** A quantity rounded for display: "120 g" has one term, "¾ cup + 1 tbsp" has two. */
export interface Measure {
  terms: readonly MeasureTerm[];
  /** True when the quantity is less than the terms, which then hold the smallest spoon. */
  isUpperBound: boolean;
}

const DECIMALS_BY_UNIT = { g: 0, kg: 1, oz: 1, lb: 2, ml: 0, floz: 1 } as const;
const EXACT_DECIMALS = 2;
const FIELD_TOLERANCE = 0.005;
const BELOW_SMALLEST_SPOON: Measure = {
  terms: [{ value: 1 / 8, text: '⅛', unit: 'tsp' }],
  isUpperBound: true,
};

function createDecimalMeasure(text: string, unit: Unit): Measure {
  return { terms: [{ value: Number(text), text, unit }], isUpperBound: false };
}

/** Rounds quantity for display. Grams stay grams at any size. */
export function roundQuantity({ amount, unit }: Quantity, cupStandard: CupStandard): Measure {
  switch (unit) {
    case 'cup':
    case 'tbsp':
    case 'tsp': {
      const terms = splitIntoCupsAndSpoons(amount, unit, cupStandard);
      return terms.length > 0 ? { terms, isUpperBound: false } : BELOW_SMALLEST_SPOON;
    }
    case 'tbspAu':
    case 'stick': {
      const nearest = roundToFraction(amount);
      return isWithinTolerance(nearest.value, amount, FRACTION_TOLERANCE)
        ? { terms: [{ ...nearest, unit }], isUpperBound: false }
        : createDecimalMeasure(formatDecimal(amount, 1, 1), unit);
    }
    default: {
      const decimalCount = DECIMALS_BY_UNIT[unit];
      return createDecimalMeasure(formatDecimal(amount, decimalCount, decimalCount), unit);
    }
  }
}

/** Rounds like roundQuantity, but grams that round to 1000 or more become kilograms. */
export function roundConverterResult(quantity: Quantity, cupStandard: CupStandard): Measure {
  const usesKilograms =
    quantity.unit === 'g' && roundToDecimals(quantity.amount, 0) >= GRAMS_PER_UNIT.kg;
  return roundQuantity(
    usesKilograms ? { amount: quantity.amount / GRAMS_PER_UNIT.kg, unit: 'kg' } : quantity,
    cupStandard,
  );
}

/** Rounds quantity for the "Exactly …" line, in its own unit. */
export function roundExactQuantity({ amount, unit }: Quantity): Measure {
  return createDecimalMeasure(formatDecimal(amount, EXACT_DECIMALS), unit);
}

/** Formats amount as a cook would type it: a whole number or fraction within 0.5%, or a decimal. */
export function formatFieldAmount(amount: number): string {
  const wholeNumber = roundToStep(amount, 1);
  return isWithinTolerance(wholeNumber, amount, FIELD_TOLERANCE)
    ? String(wholeNumber)
    : formatFractionOrDecimal(amount, FIELD_TOLERANCE, EXACT_DECIMALS);
}
