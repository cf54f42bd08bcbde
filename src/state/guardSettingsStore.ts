import type { SettingsStore } from '../services/types';

/**
 * Returns a store that never throws. After the first failure it calls onFailure once and stops
 * using the underlying store, so that a record that could not be read is never overwritten.
 */
export function guardSettingsStore(
  openStore: () => SettingsStore,
  onFailure: () => void,
): SettingsStore {
  let store: SettingsStore | undefined;
  let hasFailed = false;

  function runOperation<Result>(operation: (store: SettingsStore) => Result): Result | undefined {
    if (hasFailed) return undefined;
    try {
      store ??= openStore();
      return operation(store);
    } catch {
      hasFailed = true;
      onFailure();
      return undefined;
    }
  }

  return {
    getString: (key) => runOperation((openedStore) => openedStore.getString(key)),
    set: (key, value) => runOperation((openedStore) => openedStore.set(key, value)),
    remove: (key) => runOperation((openedStore) => openedStore.remove(key)),
  };
}
