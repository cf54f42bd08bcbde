import { applyFractionKey } from './applyFractionKey';

it.each([
  ['2', '2½'],
  ['2.25', '2½'],
  ['2,', '2½'],
  ['2¾', '2½'],
  ['1 1/4', '1½'],
  ['11/16', '½'],
  ['¾', '½'],
  ['0.25', '½'],
  ['', '½'],
  ['abc', '½'],
  ['٢', '2½'],
])('applyFractionKey turns %j and ½ into %j', (amountText, expected) => {
  expect(applyFractionKey(amountText, '½')).toBe(expected);
});
