import { GRAMS_PER_UNIT, isVolumeUnit, MILLILITRES_PER_UNIT, type Unit } from '../units';
import type { NumberReadings } from './parseNumber';
import type { WrittenUnit } from './parseUnit';

export interface Term {
  readings: NumberReadings;
  /** Null for a count. */
  unit: WrittenUnit | null;
  sign: 1 | -1;
}

/** A sum of terms, "1 cup plus 2 tbsp", or a range from one sum to another. */
export interface WrittenQuantity {
  minimum: readonly Term[];
  maximum: readonly Term[] | null;
}

export function listTerms({ minimum, maximum }: WrittenQuantity): readonly Term[] {
  return maximum ? [...minimum, ...maximum] : minimum;
}

/** Whether every term of quantity has a unit that satisfies isAccepted. */
export function hasOnlyUnits(
  quantity: WrittenQuantity,
  isAccepted: (unit: Unit) => boolean,
): boolean {
  return listTerms(quantity).every(
    ({ unit }) => unit !== null && isAccepted(unit.definition.size.unit),
  );
}

export function isInUnits(quantity: WrittenQuantity, ...units: Unit[]): boolean {
  return hasOnlyUnits(quantity, (unit) => units.includes(unit));
}

export function isCount(quantity: WrittenQuantity): boolean {
  return quantity.minimum.every((term) => term.unit === null);
}

export function isMass(quantity: WrittenQuantity): boolean {
  return hasOnlyUnits(quantity, (unit) => !isVolumeUnit(unit));
}

export function hasAmbiguousNumber(quantity: WrittenQuantity): boolean {
  return listTerms(quantity).some(({ readings }) => readings.smaller !== readings.larger);
}

/** Sums terms in grams or US millilitres without a density. For plausibility checks only. */
export function estimateSize(terms: readonly Term[]): number {
  return terms.reduce((total, { readings, unit: writtenUnit, sign }) => {
    if (writtenUnit === null) return total + sign * readings.smaller;
    const { amount, unit } = writtenUnit.definition.size;
    const unitSize = isVolumeUnit(unit) ? MILLILITRES_PER_UNIT.us[unit] : GRAMS_PER_UNIT[unit];
    return total + sign * readings.smaller * amount * unitSize;
  }, 0);
}

/** Returns left + sign × right, or null for a difference that might not be positive. */
export function addQuantities(
  left: WrittenQuantity,
  right: WrittenQuantity,
  sign: 1 | -1,
): WrittenQuantity | null {
  if (sign === -1) {
    const isComparable =
      [left, right].every(isMass) ||
      [left, right].every((quantity) => hasOnlyUnits(quantity, isVolumeUnit));
    const isSmall = 2 * estimateSize(right.minimum) <= estimateSize(left.minimum);
    if (
      !isComparable ||
      !isSmall ||
      right.maximum ||
      right.minimum.length > 1 ||
      hasAmbiguousNumber(right)
    )
      return null;
  }
  const appendTerms = (leftTerms: readonly Term[], rightTerms: readonly Term[]): Term[] => [
    ...leftTerms,
    ...rightTerms.map((term) => (sign === 1 ? term : { ...term, sign })),
  ];
  const isRange = left.maximum !== null || right.maximum !== null;
  return {
    minimum: appendTerms(left.minimum, right.minimum),
    maximum: isRange
      ? appendTerms(left.maximum ?? left.minimum, right.maximum ?? right.minimum)
      : null,
  };
}
