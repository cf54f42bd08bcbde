import { parseAmount } from '../parseAmount';
import { DENOMINATOR_WORDS, INTEGER_WORDS } from './tables/lineWords';
import { getValue, type Token } from './tokenize';

/** The values that a written number can have. They are equal unless the number is ambiguous. */
export interface NumberReadings {
  smaller: number;
  larger: number;
}

interface ParsedNumber {
  readings: NumberReadings;
  endIndex: number;
}

/** "110/4oz" is "110g/4oz" without its first unit, not 27½ oz. */
const LARGE_IMPROPER_FRACTION = /^\d{2,} ?\//;

function createNumber(value: number, endIndex: number): ParsedNumber {
  return { readings: { smaller: value, larger: value }, endIndex };
}

function getIntegerWordValue(word: string): number {
  return word === 'a' || word === 'an' ? 1 : INTEGER_WORDS.indexOf(word) + 1;
}

/** Parses "half", "a quarter" or "two-thirds". */
function parseFractionWords(tokens: readonly Token[], startIndex: number): ParsedNumber | null {
  const numerator = getIntegerWordValue(getValue(tokens, startIndex));
  let index = numerator > 0 ? startIndex + 1 : startIndex;
  if (numerator > 0 && getValue(tokens, index) === '-') index += 1;
  const denominator = DENOMINATOR_WORDS.get(getValue(tokens, index));
  if (denominator === undefined || numerator >= denominator) return null;
  return createNumber(Math.max(numerator, 1) / denominator, index + 1);
}

function parseNumeral(text: string, dotMayGroupThousands: boolean): NumberReadings | null {
  const result = parseAmount(text.replace(/ ?(?:and|[&+]) ?/i, ' '), { dotMayGroupThousands });
  if (result.ok) {
    const isMistyped = result.value > 1 && LARGE_IMPROPER_FRACTION.test(text);
    return isMistyped ? null : { smaller: result.value, larger: result.value };
  }
  if (result.error !== 'ambiguous' || /^\d{3} ?\//.test(text)) return null;
  return { smaller: result.readings[0], larger: result.readings[1] };
}

/** Parses a numeral or a number in words at startIndex: "1 1/2", "two", "one and a half". */
export function parseNumber(
  tokens: readonly Token[],
  startIndex: number,
  dotMayGroupThousands: boolean = false,
): ParsedNumber | null {
  const token = tokens[startIndex];
  if (token === undefined || token.type === 'symbol') return null;

  const fraction = parseFractionWords(tokens, startIndex);
  if (fraction) return fraction;

  const wordValue = getIntegerWordValue(token.value);
  if (token.type === 'word' && wordValue === 0) return null;
  const readings = parseNumeral(wordValue > 0 ? `${wordValue}` : token.text, dotMayGroupThousands);
  if (readings === null) return null;

  const addedFraction =
    getValue(tokens, startIndex + 1) === 'and' ? parseFractionWords(tokens, startIndex + 2) : null;
  return addedFraction
    ? createNumber(readings.smaller + addedFraction.readings.smaller, addedFraction.endIndex)
    : { readings, endIndex: startIndex + 1 };
}
