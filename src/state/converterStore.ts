import { createStore, type StoreApi } from 'zustand';

import type { Ingredient } from '../data/ingredientTypes';
import { applyFractionKey } from '../lib/applyFractionKey';
import { convertQuantity } from '../lib/convert';
import type { FractionGlyph } from '../lib/fractions';
import { formatFieldAmount } from '../lib/measure';
import type { Multiplier } from '../lib/multipliers';
import { type AmountResult, parseAmount } from '../lib/parseAmount';
import {
  type CupStandard,
  isCountedInThousands,
  isWeightUnit,
  type Unit,
  type VolumeUnit,
  type WeightUnit,
} from '../lib/units';

export type ConverterSide = 'fromUnit' | 'toUnit';

export interface ConverterState {
  ingredient: Ingredient;
  amountText: string;
  /** True until the initial amount is changed. A fraction key replaces it entirely. */
  isAmountInitial: boolean;
  fromUnit: Unit;
  toUnit: Unit;
  multiplier: Multiplier;
  setAmountText: (amountText: string) => void;
  pressFractionKey: (glyph: FractionGlyph) => void;
  selectUnit: (side: ConverterSide, unit: Unit) => void;
  swapUnits: (cupStandard: CupStandard) => void;
  loadMeasure: (amountText: string, fromUnit: VolumeUnit, toUnit: WeightUnit) => void;
  setMultiplier: (multiplier: Multiplier) => void;
}

/** The state of one Ingredient screen. */
export type ConverterStore = StoreApi<ConverterState>;

export function parseConverterAmount(amountText: string, fromUnit: Unit): AmountResult {
  return parseAmount(amountText, { dotMayGroupThousands: isCountedInThousands(fromUnit) });
}

/** Returns the weight unit selected in the converter, if either side has one. */
export function selectWeightUnit({ toUnit, fromUnit }: ConverterState): WeightUnit | undefined {
  return [toUnit, fromUnit].find(isWeightUnit);
}

/** Returns the unmultiplied result as field text, or the current text if that would be invalid. */
function getSwappedAmountText(
  { ingredient, amountText, fromUnit, toUnit }: ConverterState,
  cupStandard: CupStandard,
): string {
  const amount = parseConverterAmount(amountText, fromUnit);
  if (!amount.ok) return amountText;

  const resultText = formatFieldAmount(
    convertQuantity({ amount: amount.value, unit: fromUnit }, toUnit, ingredient, cupStandard),
  );
  return parseConverterAmount(resultText, toUnit).ok ? resultText : amountText;
}

export function createConverterStore(
  ingredient: Ingredient,
  weightUnit: WeightUnit,
  multiplier: Multiplier,
): ConverterStore {
  return createStore<ConverterState>((set) => ({
    ingredient,
    amountText: '1',
    isAmountInitial: true,
    fromUnit: ingredient.tspGrams === null ? 'cup' : 'tsp',
    toUnit: weightUnit,
    multiplier,

    setAmountText: (amountText) => set({ amountText, isAmountInitial: false }),

    pressFractionKey: (glyph) =>
      set(({ amountText, isAmountInitial }) => ({
        amountText: applyFractionKey(isAmountInitial ? '' : amountText, glyph),
        isAmountInitial: false,
      })),

    // Choosing the other side's unit exchanges the two, because g to g converts nothing.
    selectUnit: (side, unit) =>
      set((state) => {
        const otherSide = side === 'fromUnit' ? 'toUnit' : 'fromUnit';
        return {
          [side]: unit,
          [otherSide]: state[otherSide] === unit ? state[side] : state[otherSide],
        };
      }),

    swapUnits: (cupStandard) =>
      set((state) => ({
        amountText: getSwappedAmountText(state, cupStandard),
        isAmountInitial: false,
        fromUnit: state.toUnit,
        toUnit: state.fromUnit,
      })),

    loadMeasure: (amountText, fromUnit, toUnit) =>
      set({ amountText, isAmountInitial: false, fromUnit, toUnit }),

    setMultiplier: (nextMultiplier) => set({ multiplier: nextMultiplier }),
  }));
}
