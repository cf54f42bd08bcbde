import {
  createFakeSettingsStore,
  createPinRecord,
  throwStorageError,
} from '../../test/fakeSettingsStore';
import { createPreferencesStore } from './preferencesStore';

const DEFAULT_SETTINGS = { cupStandard: 'us', weightUnit: 'g', theme: 'system' };
const CUSTOM_SETTINGS = { cupStandard: 'metric', weightUnit: 'oz', theme: 'dark' };

function loadState(storage) {
  return createPreferencesStore(() => storage).getState();
}

function loadPinnedIds(storage) {
  return loadState(storage).pins.map(({ ingredientId }) => ingredientId);
}

describe('the released storage format', () => {
  const storage = createFakeSettingsStore({
    settings: '{"cupStandard":"metric","weightUnit":"oz","theme":"dark","schemaVersion":1}',
    pins: '[{"ingredientId":"cocoa","pinnedAt":"2027-01-10T09:00:00.000Z"}]',
  });

  it('opens version 1 settings', () => {
    expect(loadState(storage).settings).toEqual(CUSTOM_SETTINGS);
  });

  it('opens version 1 pins', () => {
    expect(loadState(storage).pins).toEqual([
      { ingredientId: 'cocoa', pinnedAt: '2027-01-10T09:00:00.000Z' },
    ]);
  });
});

describe('settings', () => {
  it('default to US, g and system', () => {
    expect(loadState(createFakeSettingsStore()).settings).toEqual(DEFAULT_SETTINGS);
  });

  it('are written with the schema version on each change', () => {
    const storage = createFakeSettingsStore();
    loadState(storage).updateSettings({ theme: 'dark' });
    expect(JSON.parse(storage.getString('settings'))).toEqual({
      ...DEFAULT_SETTINGS,
      theme: 'dark',
      schemaVersion: 1,
    });
  });

  it.each(
    [
      '{',
      'null',
      '7',
      '[]',
      CUSTOM_SETTINGS,
      { ...CUSTOM_SETTINGS, weightUnit: 'stone', schemaVersion: 1 },
    ].map((settings) => [settings]),
  )('fall back to the defaults for %j', (settings) => {
    expect(loadState(createFakeSettingsStore({ settings })).settings).toEqual(DEFAULT_SETTINGS);
  });

  it('do not affect the pins when corrupt', () => {
    expect(
      loadPinnedIds(createFakeSettingsStore({ settings: '{', pins: [createPinRecord('honey')] })),
    ).toEqual(['honey']);
  });
});

describe('pins', () => {
  it('load most recent first', () => {
    const pins = [
      createPinRecord('honey', '2027-01-01T00:00:00Z'),
      createPinRecord('cocoa', '2027-01-02T00:00:00Z'),
    ];
    expect(loadPinnedIds(createFakeSettingsStore({ pins }))).toEqual(['cocoa', 'honey']);
  });

  it.each([
    ['an unknown id', createPinRecord('saffron')],
    ['an invalid date', createPinRecord('cocoa', 'yesterday')],
    ['a duplicate', createPinRecord('honey')],
    ['null', null],
  ])('drop %s and keep the others', (_, record) => {
    expect(
      loadPinnedIds(createFakeSettingsStore({ pins: [record, createPinRecord('honey')] })),
    ).toEqual(['honey']);
  });

  it.each(['[', '{}', '"honey"'])('are empty for %j', (pins) => {
    expect(loadPinnedIds(createFakeSettingsStore({ pins }))).toEqual([]);
  });

  it('are removed by a second toggle', () => {
    const storage = createFakeSettingsStore({ pins: [createPinRecord('honey')] });
    loadState(storage).togglePin('honey');
    expect(loadPinnedIds(storage)).toEqual([]);
  });

  it('are cleared by deleting their key', () => {
    const storage = createFakeSettingsStore({ pins: [createPinRecord('honey')] });
    loadState(storage).clearPins();
    expect(storage.getString('pins')).toBeUndefined();
  });
});

describe('storage', () => {
  it('is not written by a read of corrupt records', () => {
    const storage = createFakeSettingsStore({ settings: '{', pins: [createPinRecord('saffron')] });
    loadState(storage);
    expect([...storage.set.mock.calls, ...storage.remove.mock.calls]).toEqual([]);
  });

  it('falls back to the defaults when opening throws', () => {
    expect(createPreferencesStore(throwStorageError).getState()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      pins: [],
      hasStorageFailed: true,
    });
  });

  it('falls back to memory when a write throws', () => {
    const store = createPreferencesStore(() => ({
      ...createFakeSettingsStore(),
      set: throwStorageError,
    }));
    store.getState().updateSettings(CUSTOM_SETTINGS);
    expect(store.getState()).toMatchObject({ settings: CUSTOM_SETTINGS, hasStorageFailed: true });
  });

  it('is not overwritten after a read throws', () => {
    const storage = { ...createFakeSettingsStore(), getString: throwStorageError };
    loadState(storage).togglePin('honey');
    expect(storage.set).not.toHaveBeenCalled();
  });
});
