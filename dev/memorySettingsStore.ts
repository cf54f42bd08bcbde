import type { SettingsStore } from '../src/services/types';

export function createMemorySettingsStore(
  initialValues: Record<string, string> = {},
): SettingsStore {
  const values = new Map(Object.entries(initialValues));
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
  };
}
