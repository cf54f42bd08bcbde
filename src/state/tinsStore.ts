import { createStore, type StoreApi } from 'zustand';

import type { Multiplier } from '../lib/multipliers';
import type { TinSpec } from '../lib/tins';

export type TinRole = 'from' | 'to';

export interface TinsState {
  tins: Record<TinRole, TinSpec>;
  /** The multiplier that ingredients and the recipe open with, until it is dismissed. */
  appliedMultiplier: Multiplier | null;
  updateTin: (role: TinRole, changes: Partial<TinSpec>) => void;
  setAppliedMultiplier: (multiplier: Multiplier | null) => void;
}

export function createTinsStore(): StoreApi<TinsState> {
  return createStore<TinsState>((set) => ({
    tins: {
      from: { shape: 'round', unit: 'cm', sizeText: '20', widthText: '' },
      to: { shape: 'round', unit: 'cm', sizeText: '23', widthText: '' },
    },
    appliedMultiplier: null,
    updateTin: (role, changes) =>
      set(({ tins }) => ({ tins: { ...tins, [role]: { ...tins[role], ...changes } } })),
    setAppliedMultiplier: (appliedMultiplier) => set({ appliedMultiplier }),
  }));
}
