import type { SettingsStore } from '../src/services/types';

export function createMemorySettingsStore(): SettingsStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
  };
}
