import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { CupStandard } from '../lib/units';
import type { Haptics, Services } from '../services/types';
import { createOvenStore, type OvenState } from './ovenStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createRecipeStore, type RecipeState } from './recipeStore';
import { createTinsStore, type TinsState } from './tinsStore';

interface AppContextValue {
  haptics: Haptics;
  preferences: StoreApi<PreferencesState>;
  oven: StoreApi<OvenState>;
  tins: StoreApi<TinsState>;
  recipe: StoreApi<RecipeState>;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function createAppContextValue({ haptics, openSettingsStore }: Services): AppContextValue {
  return {
    haptics,
    preferences: createPreferencesStore(openSettingsStore),
    oven: createOvenStore(),
    tins: createTinsStore(),
    recipe: createRecipeStore(),
  };
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null)
    throw new Error('AppContext is null: render the component inside AppProviders.');
  return value;
}

export function useHaptics(): Haptics {
  return useAppContext().haptics;
}

export function usePreferences<Value>(selector: (state: PreferencesState) => Value): Value {
  return useStore(useAppContext().preferences, selector);
}

export function useCupStandard(): CupStandard {
  return usePreferences((state) => state.settings.cupStandard);
}

export function useIsPinned(ingredientId: string): boolean {
  return usePreferences((state) => state.pins.some((pin) => pin.ingredientId === ingredientId));
}

export function useOven<Value>(selector: (state: OvenState) => Value): Value {
  return useStore(useAppContext().oven, selector);
}

export function useTins<Value>(selector: (state: TinsState) => Value): Value {
  return useStore(useAppContext().tins, selector);
}

export function useRecipe<Value>(selector: (state: RecipeState) => Value): Value {
  return useStore(useAppContext().recipe, selector);
}
