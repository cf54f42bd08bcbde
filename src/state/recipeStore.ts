import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_MULTIPLIER, type Multiplier } from '../lib/multipliers';
import type { LineCorrection, RecipeTarget } from '../lib/recipe/types';

interface RecipeValues {
  text: string;
  isEditing: boolean;
  target: RecipeTarget;
  /** The last batch button chosen. An applied tin multiplier takes precedence on opening. */
  batchMultiplier: Multiplier;
  corrections: ReadonlyMap<string, LineCorrection>;
}

/** Held in memory only: pasted text is never stored. */
export interface RecipeState extends RecipeValues {
  updateRecipe: (changes: Partial<RecipeValues>) => void;
  /** A null correction restores the line's automatic reading. */
  correctLine: (correctionKey: string, correction: LineCorrection | null) => void;
  clearRecipe: () => void;
}

const EMPTY_RECIPE: RecipeValues = {
  text: '',
  isEditing: true,
  target: 'weight',
  batchMultiplier: DEFAULT_MULTIPLIER,
  corrections: new Map(),
};

export function createRecipeStore(): StoreApi<RecipeState> {
  return createStore<RecipeState>((set, get) => ({
    ...EMPTY_RECIPE,
    updateRecipe: (changes) => set(changes),
    correctLine: (correctionKey, correction) => {
      const corrections = new Map(get().corrections);
      if (correction === null) corrections.delete(correctionKey);
      else corrections.set(correctionKey, correction);
      set({ corrections });
    },
    clearRecipe: () => set(EMPTY_RECIPE),
  }));
}
