import { createMMKV } from 'react-native-mmkv';

import { openMmkvSettingsStore } from './mmkvSettingsStore';

// Under Jest, createMMKV returns the library's own in-memory implementation.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

test('returns undefined for a key that was never set', () => {
  expect(openMmkvSettingsStore().getString('pins')).toBeUndefined();
});

test('returns the last value set for a key', () => {
  const store = openMmkvSettingsStore();

  store.set('settings', 'first');
  store.set('settings', 'second');

  expect(store.getString('settings')).toBe('second');
});

test('removes only the given key', () => {
  const store = openMmkvSettingsStore();
  store.set('settings', '{}');
  store.set('pins', '[]');

  store.remove('pins');

  expect(store.getString('pins')).toBeUndefined();
  expect(store.getString('settings')).toBe('{}');
});

test('uses the default directory, which is excluded from backup', () => {
  openMmkvSettingsStore();

  expect(createMMKV.mock.lastCall[0]).not.toHaveProperty('path');
});

test('configures MMKV to recover a damaged file', () => {
  openMmkvSettingsStore();

  expect(createMMKV.mock.lastCall[0].recoveryStrategy).toBe('recover-on-error');
});
