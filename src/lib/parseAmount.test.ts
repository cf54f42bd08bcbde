import { assert, constantFrom, oneof, property, string } from 'fast-check';

import { parseAmount } from './parseAmount';

describe('parseAmount', () => {
  it.each([
    ['2', 2],
    [' 2 ', 2],
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['.5', 0.5],
    ['1.', 1],
    ['0,125', 0.125],
    ['1.250', 1.25],
    ['3/4', 0.75],
    ['3/2', 1.5],
    ['¾', 0.75],
    ['1 1/2', 1.5],
    ['1-1/2', 1.5],
    ['3½', 3.5],
    ['1 ¾', 1.75],
    ['3⁄4', 0.75],
    ['1\u00a01/2', 1.5],
    ['１２', 12],
    ['١٫٥', 1.5],
    ['10000', 10000],
    ['1¹⁄₂', 1.5],
    ['۲٫۵', 2.5],
    ['1 / 2', 0.5],
    ['1–1/2', 1.5],
    ['11/16', 0.6875],
    ['10/4', 2.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1 250', 1250],
  ])('reads %j as %d', (text, value) => {
    expect(parseAmount(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['abc', 'invalid'],
    ['12abc', 'invalid'],
    ['1e3', 'invalid'],
    ['0x10', 'invalid'],
    ['1/0', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1 2', 'invalid'],
    ['1 1/', 'invalid'],
    ['1,000', 'ambiguous'],
    ['1,250', 'ambiguous'],
    ['11/2', 'ambiguous'],
    ['0', 'outOfRange'],
    ['-2', 'outOfRange'],
    ['10000.5', 'outOfRange'],
    ['1 3/2', 'invalid'],
    ['1.5½', 'invalid'],
    ['½2', 'invalid'],
    ['1½0', 'invalid'],
    ['½٢', 'invalid'],
    ['Infinity', 'invalid'],
    ['.', 'invalid'],
    ['−½', 'outOfRange'],
    ['1,000,000', 'outOfRange'],
  ])('rejects %j as %s', (text, error) => {
    expect(parseAmount(text)).toMatchObject({ ok: false, error });
  });

  it.each([
    ['1,250', [1.25, 1250]],
    ['11/2', [1.5, 5.5]],
    ['13/4', [1.75, 3.25]],
    ['11/4', [1.25, 2.75]],
  ])('returns both readings of %j', (text, readings) => {
    expect(parseAmount(text)).toEqual({ ok: false, error: 'ambiguous', readings });
  });

  it('treats 1.250 as ambiguous when the dot may group thousands', () => {
    expect(parseAmount('1.250', { dotMayGroupThousands: true })).toMatchObject({
      readings: [1.25, 1250],
    });
  });

  it('ignores the direction marks that right-to-left keyboards insert', () => {
    expect(parseAmount('\u200f12\u200e')).toEqual({ ok: true, value: 12 });
  });

  it('rejects text longer than 32 characters', () => {
    expect(parseAmount('1.'.padEnd(33, '0'))).toEqual({ ok: false, error: 'invalid' });
  });

  it.each([
    ['4.9', false],
    ['5', true],
    ['60', true],
    ['60.1', false],
  ])('applies an inclusive range to %j', (text, ok) => {
    expect(parseAmount(text, { range: { minimum: 5, maximum: 60 } }).ok).toBe(ok);
  });

  it('returns an error or a value in range for any text', () => {
    const numericText = string({ unit: constantFrom(...'0123456789.,/- ½⅓⁄٫١') });
    assert(
      property(oneof(string({ unit: 'binary' }), numericText), (text) => {
        const result = parseAmount(text);
        expect(!result.ok || (result.value > 0 && result.value <= 10000)).toBe(true);
      }),
    );
  });
});
