import { roundToFraction } from './fractions';
import { isWithinTolerance, roundToDecimals } from './rounding';

export interface Multiplier {
  value: number;
  /** "1½" for a batch button, "1.32" for a tin multiplier. */
  text: string;
  isCustom: boolean;
}

/** Where a multiplier lies among the batch buttons. A bound is absent beyond the last button. */
type BatchHint =
  | { kind: 'near'; nearest: Multiplier }
  | { kind: 'between'; lower?: Multiplier; upper?: Multiplier };

const CUSTOM_RANGE = { minimum: 0.1, maximum: 10 };
const HINT_TOLERANCE = 0.15;

function createBatchMultiplier(value: number): Multiplier {
  return { ...roundToFraction(value), isCustom: false };
}

export const BATCH_MULTIPLIERS: readonly Multiplier[] = [0.5, 1, 1.5, 2, 3].map(
  createBatchMultiplier,
);
export const DEFAULT_MULTIPLIER = createBatchMultiplier(1);

export function createCustomMultiplier(value: number): Multiplier {
  return { value, text: roundToDecimals(value, 2).toFixed(2), isCustom: true };
}

export function isApplicableMultiplier(value: number): boolean {
  // Rounding removes the floating-point error of a ratio that is exactly on a bound.
  const roundedValue = roundToDecimals(value, 9);
  return roundedValue >= CUSTOM_RANGE.minimum && roundedValue <= CUSTOM_RANGE.maximum;
}

export function getBatchHint(value: number): BatchHint {
  const nearest = BATCH_MULTIPLIERS.reduce((best, candidate) =>
    Math.abs(candidate.value - value) <= Math.abs(best.value - value) ? candidate : best,
  );
  if (isWithinTolerance(nearest.value, value, HINT_TOLERANCE)) return { kind: 'near', nearest };
  return {
    kind: 'between',
    lower: BATCH_MULTIPLIERS.filter((batch) => batch.value < value).at(-1),
    upper: BATCH_MULTIPLIERS.find((batch) => batch.value > value),
  };
}
