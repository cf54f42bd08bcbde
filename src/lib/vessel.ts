import { isMeasuredInCups } from './cupsAndSpoons';
import { roundToFraction } from './fractions';
import { type CupStandard, MILLILITRES_PER_UNIT } from './units';

export interface VesselFill {
  vessel: 'cup' | 'spoon';
  /** From 0 to 1. */
  fillLevel: number;
  /** How many cups or tablespoons the volume fills, or null when it is at most one. */
  countText: string | null;
}

/** Counts above this are shown without a fraction. */
const LARGEST_FRACTIONAL_COUNT = 20;

/** Returns how a volume fills a cup, or a tablespoon below ¼ cup. */
export function getVesselFill(millilitres: number, cupStandard: CupStandard): VesselFill {
  const { cup, tbsp } = MILLILITRES_PER_UNIT[cupStandard];
  const usesCup = isMeasuredInCups(millilitres / cup);
  const count = millilitres / (usesCup ? cup : tbsp);
  const roundedCount = roundToFraction(
    count > LARGEST_FRACTIONAL_COUNT ? Math.round(count) : count,
  );
  return {
    vessel: usesCup ? 'cup' : 'spoon',
    fillLevel: Math.min(count, 1),
    countText: roundedCount.value > 1 ? roundedCount.text : null,
  };
}
