import { checkRecipeSize } from './checkRecipeSize';

test('accepts 1000 lines, not counting blank ones', () => {
  expect(checkRecipeSize('1 egg\r\n\r\n'.repeat(1000))).toBeNull();
});

test('rejects 1001 lines', () => {
  expect(checkRecipeSize('1 egg\n'.repeat(1001))).toEqual({
    exceeded: 'lines',
    count: 1001,
    limit: 1000,
  });
});

test('accepts 50000 characters', () => {
  expect(checkRecipeSize('a'.repeat(50_000))).toBeNull();
});

test('rejects 50001 characters', () => {
  expect(checkRecipeSize('a'.repeat(50_001))).toEqual({
    exceeded: 'characters',
    count: 50_001,
    limit: 50_000,
  });
});
