import { createStore, type StoreApi } from 'zustand';

import { convertOvenTemperature, type OvenTemperature, type OvenUnit } from '../lib/oven';
import { parseAmount } from '../lib/parseAmount';

export interface OvenState {
  text: string;
  unit: OvenUnit;
  setText: (text: string) => void;
  setUnit: (unit: OvenUnit) => void;
}

export function createOvenStore(): StoreApi<OvenState> {
  return createStore<OvenState>((set) => ({
    text: '350',
    unit: 'fahrenheit',
    setText: (text) => set({ text }),
    setUnit: (unit) => set({ unit }),
  }));
}

/** Returns null when the text is unreadable or outside the oven range. */
export function selectOvenTemperature({ text, unit }: OvenState): OvenTemperature | null {
  const amount = parseAmount(text);
  return amount.ok ? convertOvenTemperature(amount.value, unit) : null;
}
