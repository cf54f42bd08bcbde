/** An in-memory SettingsStore whose methods are Jest mocks. Values that are not strings are stored as JSON. */
export function createFakeSettingsStore(records = {}) {
  const values = new Map(
    Object.entries(records).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  return {
    getString: jest.fn((key) => values.get(key)),
    set: jest.fn((key, value) => values.set(key, value)),
    remove: jest.fn((key) => values.delete(key)),
  };
}

export function createPinRecord(ingredientId, pinnedAt = '2027-01-01T12:00:00.000Z') {
  return { ingredientId, pinnedAt };
}

export function throwStorageError() {
  throw new Error('Storage is unavailable');
}
