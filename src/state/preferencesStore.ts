import { createStore, type StoreApi } from 'zustand';

import type { SettingsStore } from '../services/types';
import { guardSettingsStore } from './guardSettingsStore';
import {
  parsePins,
  parseSettings,
  type Pin,
  serializeSettings,
  type Settings,
} from './storedRecords';

const SETTINGS_KEY = 'settings';
const PINS_KEY = 'pins';

/** Everything that is stored: the settings and the pins. */
export interface PreferencesState {
  settings: Settings;
  /** Most recent first. */
  pins: readonly Pin[];
  /** True once storage has thrown. Changes then last until the app closes. */
  hasStorageFailed: boolean;
  updateSettings: (changes: Partial<Settings>) => void;
  /** Returns whether the ingredient is pinned afterwards. */
  togglePin: (ingredientId: string) => boolean;
  clearPins: () => void;
}

export function createPreferencesStore(
  openSettingsStore: () => SettingsStore,
): StoreApi<PreferencesState> {
  const storage = guardSettingsStore(openSettingsStore, () =>
    store.setState({ hasStorageFailed: true }),
  );

  const store = createStore<PreferencesState>((set, get) => ({
    settings: parseSettings(undefined),
    pins: [],
    hasStorageFailed: false,

    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      storage.set(SETTINGS_KEY, serializeSettings(settings));
    },

    togglePin: (ingredientId) => {
      const otherPins = get().pins.filter((pin) => pin.ingredientId !== ingredientId);
      const isPinned = otherPins.length === get().pins.length;
      const pins = isPinned
        ? [{ ingredientId, pinnedAt: new Date().toISOString() }, ...otherPins]
        : otherPins;
      set({ pins });
      storage.set(PINS_KEY, JSON.stringify(pins));
      return isPinned;
    },

    clearPins: () => {
      set({ pins: [] });
      storage.remove(PINS_KEY);
    },
  }));

  // Read after the store exists, because a failed read sets hasStorageFailed.
  store.setState({
    settings: parseSettings(storage.getString(SETTINGS_KEY)),
    pins: parsePins(storage.getString(PINS_KEY)),
  });
  return store;
}
