import { createMMKV } from 'react-native-mmkv';

import type { SettingsStore } from './types';

/**
 * Opens the store in MMKV's default directory, which the config plugins exclude from backup.
 * Passing a `path` would move the files out of that exclusion.
 *
 * MMKV opens an unwritable file without an error; `set` then throws.
 */
export function openMmkvSettingsStore(): SettingsStore {
  return createMMKV({
    id: 'levelcup',
    // By default, one failed checksum discards every key. Recovery keeps the readable records,
    // which are validated on load like any others.
    recoveryStrategy: 'recover-on-error',
  });
}
