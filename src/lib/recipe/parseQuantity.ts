import { isCountedInThousands } from '../units';
import { parseNumber } from './parseNumber';
import { parseUnit } from './parseUnit';
import {
  ADDITION_WORDS,
  CONTAINER_WORDS,
  RANGE_WORDS,
  SUBTRACTION_WORDS,
} from './tables/lineWords';
import { getValue, skipTokens, stemWord, type Token } from './tokenize';
import {
  addQuantities,
  estimateSize,
  isCount,
  isInUnits,
  isMass,
  type Term,
  type WrittenQuantity,
} from './writtenQuantity';

export interface ParsedQuantity extends WrittenQuantity {
  endIndex: number;
}

/** Above this number, "c" means degrees Celsius. */
const MAXIMUM_ABBREVIATED_CUPS = 30;
/** Quantities in different units that differ by less than this ratio restate each other. */
const EQUIVALENCE_RATIO = 1.25;

/** A smaller unit must fall short by this ratio, so that "½ cup 8 tbsp" is not a sum. */
const EQUIVALENCE_MARGIN = 1.05;

function parseTerm(tokens: readonly Token[], startIndex: number): ParsedQuantity | null {
  const number = parseNumber(tokens, startIndex);
  if (number === null) return null;

  const unit = parseUnit(tokens, number.endIndex);
  if (unit?.text.toLowerCase() === 'c' && number.readings.smaller > MAXIMUM_ABBREVIATED_CUPS) {
    return null;
  }
  const size = unit?.definition.size;
  const dotMayGroupThousands = size?.amount === 1 && isCountedInThousands(size.unit);
  const { readings } = (dotMayGroupThousands && parseNumber(tokens, startIndex, true)) || number;
  return {
    minimum: [{ readings, unit, sign: 1 }],
    maximum: null,
    endIndex: (unit ?? number).endIndex,
  };
}

/** Gives the unit of source to the terms that have none: the "3" of "3–4 tbsp". */
function inheritUnit(terms: readonly Term[], source: WrittenQuantity): Term[] {
  return terms.map((term) => ({ ...term, unit: term.unit ?? source.minimum[0]?.unit ?? null }));
}

/** Parses a term and the smaller unit that follows it without a "plus": "1 lb 2 oz". */
function parseCompound(tokens: readonly Token[], startIndex: number): ParsedQuantity | null {
  const first = parseTerm(tokens, startIndex);
  const subunits = first?.minimum[0]?.unit?.definition.subunits;
  if (!first || !subunits) return first;

  const joiners = isMass(first) ? [',', '-'] : [','];
  const second = parseTerm(
    tokens,
    skipTokens(tokens, first.endIndex, (value) => joiners.includes(value)),
  );
  const secondUnit = second?.minimum[0]?.unit?.definition.size.unit;
  const isRemainder =
    second &&
    secondUnit &&
    subunits.includes(secondUnit) &&
    estimateSize(second.minimum) * EQUIVALENCE_MARGIN < estimateSize(first.minimum);
  return isRemainder ? { ...second, minimum: [...first.minimum, ...second.minimum] } : first;
}

/**
 * Whether two numbers ratio apart are a count and a size: "2-14 oz cans", "1-8 oz cream cheese".
 */
function isCountAndSize(size: WrittenQuantity, ratio: number, nextWord: string): boolean {
  if (CONTAINER_WORDS.has(stemWord(nextWord))) return ratio > 2;
  return ratio >= 4 && isInUnits(size, 'oz', 'lb');
}

function isRange(lower: ParsedQuantity, upper: ParsedQuantity, nextWord: string): boolean {
  if (!isCount(lower) && (isCount(upper) || isMass(lower) !== isMass(upper))) return false;
  const ratio = estimateSize(upper.minimum) / estimateSize(inheritUnit(lower.minimum, upper));
  if (isCount(lower)) return ratio > 1 && !isCountAndSize(upper, ratio, nextWord);
  const hasOneUnit = lower.minimum[0]?.unit?.definition === upper.minimum[0]?.unit?.definition;
  return ratio > (hasOneUnit ? 1 : EQUIVALENCE_RATIO);
}

function parseRange(tokens: readonly Token[], startIndex: number): ParsedQuantity | null {
  const lower = parseCompound(tokens, startIndex);
  if (lower === null) return null;

  const upperIndex = skipTokens(tokens, lower.endIndex, (value) => RANGE_WORDS.has(value));
  const upper = upperIndex > lower.endIndex ? parseCompound(tokens, upperIndex) : null;
  if (upper === null || !isRange(lower, upper, getValue(tokens, upper.endIndex))) return lower;
  return {
    minimum: inheritUnit(lower.minimum, upper),
    maximum: upper.minimum,
    endIndex: upper.endIndex,
  };
}

/** Returns 1 for "plus", -1 for "minus" and null for any other word. */
export function getSign(word: string): 1 | -1 | null {
  if (ADDITION_WORDS.has(word)) return 1;
  return SUBTRACTION_WORDS.has(word) ? -1 : null;
}

/** Parses a count, a measure, a range or a sum that starts at startIndex. */
export function parseQuantity(tokens: readonly Token[], startIndex: number): ParsedQuantity | null {
  let quantity = parseRange(tokens, startIndex);
  while (quantity !== null) {
    const operator = getValue(tokens, quantity.endIndex);
    // A dash that makes no range is a minus sign: "1 cup - 2 tbsp".
    const sign = operator === '-' && !isCount(quantity) ? -1 : getSign(operator);
    const addend = sign && parseRange(tokens, quantity.endIndex + 1);
    if (!addend || isCount(addend)) break;

    const minimum = inheritUnit(quantity.minimum, addend);
    const maximum = quantity.maximum && inheritUnit(quantity.maximum, addend);
    const sum = addQuantities({ minimum, maximum }, addend, sign);
    if (sum === null) break;
    quantity = { ...sum, endIndex: addend.endIndex };
  }
  return quantity;
}
