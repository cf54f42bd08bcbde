import {
  createMixedNumber,
  floorToCupFraction,
  type MixedNumber,
  roundToFraction,
} from './fractions';
import { floorToInteger, isWithinTolerance, roundToDecimals, roundToStep } from './rounding';
import { type CupStandard, MILLILITRES_PER_UNIT } from './units';

type KitchenUnit = 'cup' | 'tbsp' | 'tsp';
type UnitSizes = Record<KitchenUnit, number>;

interface VolumeTerm extends MixedNumber {
  unit: KitchenUnit;
}

/** Terms that add up to an approximation of a volume: ¾ cup + 1 tbsp. */
type VolumeForm = VolumeTerm[];

/** Largest relative error that a kitchen fraction may have. */
export const FRACTION_TOLERANCE = 0.05;
const SMALLEST_CUP_MEASURE = 0.25;

/** Whether cupCount, compared at 2 decimals, is enough to measure with cups instead of spoons. */
export function isMeasuredInCups(cupCount: number): boolean {
  return roundToDecimals(cupCount, 2) >= SMALLEST_CUP_MEASURE;
}

function roundToWhole(value: number): MixedNumber {
  return createMixedNumber(roundToStep(value, 1));
}

function listSpoonForms(millilitres: number, sizes: UnitSizes): VolumeForm[] {
  const tablespoons = millilitres / sizes.tbsp;
  const wholeTablespoons: VolumeTerm = {
    ...createMixedNumber(floorToInteger(tablespoons)),
    unit: 'tbsp',
  };
  const teaspoons = Math.max(0, millilitres - wholeTablespoons.value * sizes.tbsp) / sizes.tsp;
  return [
    [{ ...roundToWhole(tablespoons), unit: 'tbsp' }],
    [wholeTablespoons, { ...roundToWhole(teaspoons), unit: 'tsp' }],
    [wholeTablespoons, { ...roundToFraction(teaspoons), unit: 'tsp' }],
  ];
}

function listCupForms(millilitres: number, sizes: UnitSizes): VolumeForm[] {
  const cups = millilitres / sizes.cup;
  const lowerCups: VolumeTerm = { ...floorToCupFraction(cups), unit: 'cup' };
  const remainingMillilitres = Math.max(0, millilitres - lowerCups.value * sizes.cup);
  return [
    [{ ...roundToFraction(cups), unit: 'cup' }],
    ...listSpoonForms(remainingMillilitres, sizes).map((spoonForm) => [lowerCups, ...spoonForm]),
  ];
}

/** Lists the forms of amount from the simplest to the most precise. */
function listForms(amount: number, unit: KitchenUnit, sizes: UnitSizes): VolumeForm[] {
  if (unit === 'tsp') return [[{ ...roundToFraction(amount), unit }]];
  const usesCups = unit === 'cup' && isMeasuredInCups(amount);
  return (usesCups ? listCupForms : listSpoonForms)(amount * sizes[unit], sizes);
}

/**
 * Returns the non-zero terms of the simplest form within FRACTION_TOLERANCE of amount, or of the
 * most precise form if none is. The result is empty when amount rounds to no teaspoons.
 */
export function splitIntoCupsAndSpoons(
  amount: number,
  unit: KitchenUnit,
  cupStandard: CupStandard,
): VolumeTerm[] {
  const sizes = MILLILITRES_PER_UNIT[cupStandard];
  const forms = listForms(amount, unit, sizes);
  const accurateForm = forms.find((form) => {
    const millilitres = form.reduce((sum, term) => sum + term.value * sizes[term.unit], 0);
    return isWithinTolerance(millilitres, amount * sizes[unit], FRACTION_TOLERANCE);
  });
  return (accurateForm ?? forms.at(-1) ?? []).filter((term) => term.value > 0);
}
