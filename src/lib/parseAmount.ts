import { normalizeNumerals } from './normalizeNumerals';

/** Inclusive bounds. */
export interface AmountRange {
  minimum: number;
  maximum: number;
}

interface ParseAmountOptions {
  range?: AmountRange;
  /** Treat "1.250" as ambiguous. Set it when the unit is g or ml. */
  dotMayGroupThousands?: boolean;
}

/** The two values that an ambiguous text could mean, the smaller first. */
type Readings = readonly [number, number];

export type AmountFailure =
  | { ok: false; error: 'empty' | 'invalid' | 'outOfRange' }
  | { ok: false; error: 'ambiguous'; readings: Readings };

export type AmountResult = { ok: true; value: number } | AmountFailure;

/** Greater than 0 and at most 10000. */
const DEFAULT_AMOUNT_RANGE: AmountRange = { minimum: Number.MIN_VALUE, maximum: 10_000 };

const MAXIMUM_TEXT_LENGTH = 32;
const INVALID: AmountFailure = { ok: false, error: 'invalid' };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const DECIMAL_OR_THOUSANDS = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** Thousands groups, then optional decimals after a different separator: "1,250.5", "1 250". */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;

function parseDecimal(text: string, dotMayGroupThousands: boolean): AmountResult {
  const value = Number(text.replace(',', '.'));
  const separator = DECIMAL_OR_THOUSANDS.exec(text)?.[1];
  if (separator === ',' || (separator === '.' && dotMayGroupThousands)) {
    return {
      ok: false,
      error: 'ambiguous',
      readings: [value, Number(text.replace(separator, ''))],
    };
  }
  return { ok: true, value };
}

function parseFraction(
  wholeDigits: string | undefined,
  numerator: number,
  denominator: number,
): AmountResult {
  if (denominator === 0) return INVALID;
  const value = numerator / denominator;
  if (wholeDigits !== undefined) {
    return value < 1 ? { ok: true, value: Number(wholeDigits) + value } : INVALID;
  }
  // 11/2 is usually the mixed number 1 1/2 without its space.
  const lastDigit = numerator % 10;
  if (value > 1 && numerator > 10 && lastDigit > 0 && lastDigit < denominator) {
    const mixedValue = Math.floor(numerator / 10) + lastDigit / denominator;
    return { ok: false, error: 'ambiguous', readings: [mixedValue, value] };
  }
  return { ok: true, value };
}

function parseUnsignedNumber(text: string, dotMayGroupThousands: boolean): AmountResult {
  if (DECIMAL.test(text)) return parseDecimal(text, dotMayGroupThousands);

  const fraction = FRACTION.exec(text);
  if (fraction) return parseFraction(fraction[1], Number(fraction[2]), Number(fraction[3]));

  const [, integerGroups, , decimalDigits = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  if (integerGroups === undefined) return INVALID;
  return { ok: true, value: Number(`${integerGroups.replace(/\D/g, '')}.${decimalDigits}`) };
}

/** Parses a decimal, a fraction or a mixed number. Never throws. */
export function parseAmount(text: string, options: ParseAmountOptions = {}): AmountResult {
  const { range = DEFAULT_AMOUNT_RANGE, dotMayGroupThousands = false } = options;
  if (text.length > MAXIMUM_TEXT_LENGTH) return INVALID;

  const normalizedText = normalizeNumerals(text);
  if (normalizedText === '') return { ok: false, error: 'empty' };

  const isNegative = normalizedText.startsWith('-');
  const result = parseUnsignedNumber(normalizedText.replace(/^- ?/, ''), dotMayGroupThousands);
  if (!result.ok) return result;

  const isInRange = !isNegative && result.value >= range.minimum && result.value <= range.maximum;
  return isInRange ? result : { ok: false, error: 'outOfRange' };
}
