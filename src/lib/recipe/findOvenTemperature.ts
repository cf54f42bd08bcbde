import { OVEN_CHART } from '../../data/ovenChart';
import { normalizeNumerals } from '../normalizeNumerals';
import { convertOvenTemperature, type GasMark, type OvenTemperature } from '../oven';
import { parseAmount } from '../parseAmount';
import {
  ADJUSTMENT_WORDS,
  MISLEADING_PHRASES,
  NON_OVEN_WORDS,
  OVEN_SETTING_WORDS,
  OVEN_WORDS,
} from './tables/ovenWords';
import type { LineDetails, TemperatureLine } from './types';

interface Figure {
  index: number;
  temperature: OvenTemperature | null;
  isFan: boolean;
}

/** Only the start of a longer line is searched, which bounds the time that one line takes. */
const MAXIMUM_SEARCH_LENGTH = 2000;
/** The number of characters before a figure that are searched for its subject. */
const CONTEXT_LENGTH = 100;
/** A fan setting is at most this many degrees, in either scale, below the conventional one. */
const MAXIMUM_FAN_OFFSET = 50;

// The patterns apply to normalized, lower-case text, in which º is "o" and ˚ is U+030A.
const SENTENCE_END = /[.!?] (?![cf]\b)/;
const MISLEADING_PHRASE = new RegExp(MISLEADING_PHRASES.join('|'), 'g');
/** A number or range, an optional degree sign or word, and the scale. */
const DEGREES =
  /(?:^|[^\d.,]|[.,](?=\d{3}))(\d{2,3})(?:\.\d)?(?:°? ?(?:-|to) ?\d{2,3})?[ °o*\u030a-]{0,3}(?:deg(?:rees?|\.)? ?)?(c(?:elsius|elcius|entigrade)?|f(?:ahrenheit)?|fan)\b/g;
/** Captures the first number of "200/180C", which is the conventional one. */
const NUMBER_BEFORE = /(\d{3}) ?\/ ?$/;
const GAS_MARK = /\b(?:gas(?: mark| mk\.?)?|regulo):? ?(\d(?:\/\d)?)(?!\d)/g;
const FAN_BEFORE = /(?:fan|convection)(?:[ :-]+(?:oven|assisted|forced|to|at))*[ :]*$/;
/** Captures the number to which "fan" belongs instead, if any: "180C (fan 160C)". */
const FAN_AFTER =
  /^[ (]*(?:(?:for|in|with|if using) )?(?:a )?(?:fan|convection)(?:[ :,-]+(?:oven|assisted|forced|reduce to))*[ :,]*(\d{2,3})?/;

function listWords(text: string): string[] {
  return (
    text
      .replace(MISLEADING_PHRASE, ' ')
      .replaceAll('pre-heat', 'preheat')
      .match(/[a-z]+/g) ?? []
  );
}

function isAboutOven(sentence: string): boolean {
  return listWords(sentence).some((word) => OVEN_WORDS.has(word) || OVEN_SETTING_WORDS.has(word));
}

/**
 * Whether the figure between textBefore and textAfter sets the oven, unlike "until it reads 190F"
 * and "lower it by 20C". The nearest word that names a subject decides.
 */
function isOvenSetting(textBefore: string, textAfter: string): boolean {
  if (textBefore.endsWith(' by ')) return false;
  if (textAfter.startsWith(' oven')) return true;

  const words = listWords(textBefore);
  const ovenIndex = words.findLastIndex(
    (word) => OVEN_WORDS.has(word) || ADJUSTMENT_WORDS.has(word),
  );
  // In "when the oven reaches 200C", the subject of the verb is the oven.
  const startIndex = words[ovenIndex] === 'oven' ? ovenIndex + 2 : ovenIndex + 1;
  return !words.slice(startIndex).some((word) => NON_OVEN_WORDS.has(word));
}

/** Whether lowerDegrees can be the fan equivalent of degrees. */
function isFanEquivalent(lowerDegrees: number, degrees: number): boolean {
  return lowerDegrees < degrees && degrees - lowerDegrees <= MAXIMUM_FAN_OFFSET;
}

function convertDegrees(
  degrees: number,
  isFahrenheit: boolean,
  isFan: boolean,
): OvenTemperature | null {
  const temperature = convertOvenTemperature(degrees, isFahrenheit ? 'fahrenheit' : 'celsius');
  return temperature && isFan ? convertOvenTemperature(temperature.celsius, 'fan') : temperature;
}

function listDegreeFigures(sentence: string): Figure[] {
  let previousEndIndex = 0;
  return Array.from(sentence.matchAll(DEGREES), (match) => {
    const [text, digits = '', scale = ''] = match;
    const index = match.index + text.indexOf(digits);
    const endIndex = match.index + text.length;
    const degrees = Number(digits);
    const textBefore = sentence.slice(Math.max(0, index - CONTEXT_LENGTH), index);
    const textAfter = sentence.slice(endIndex);

    const fanAfter = FAN_AFTER.exec(textAfter);
    const isFanAfter = fanAfter !== null && !isFanEquivalent(Number(fanAfter[1]), degrees);
    const isFan =
      scale === 'fan' ||
      isFanAfter ||
      FAN_BEFORE.test(sentence.slice(previousEndIndex, index)) ||
      isFanEquivalent(degrees, Number(NUMBER_BEFORE.exec(textBefore)?.[1]));
    previousEndIndex = endIndex + (isFanAfter ? fanAfter[0].length : 0);

    const isFahrenheit = scale !== 'fan' && scale.startsWith('f');
    return {
      index,
      isFan,
      temperature: isOvenSetting(textBefore, textAfter)
        ? convertDegrees(degrees, isFahrenheit, isFan)
        : null,
    };
  });
}

function listGasFigures(sentence: string): Figure[] {
  return Array.from(sentence.matchAll(GAS_MARK), (match) => {
    const mark = parseAmount(match[1] ?? '');
    return {
      index: match.index,
      isFan: false,
      temperature: mark.ok ? convertOvenTemperature(mark.value, 'gas') : null,
    };
  });
}

/** Rounds gas to a mark on the chart. A tie rounds down, since charts list 170 °C as gas 3. */
function roundToChartMark(gas: GasMark): GasMark {
  if (typeof gas !== 'number') return gas;
  return OVEN_CHART.map((row) => row.gas).reduce((nearest, mark) =>
    Math.abs(mark - gas) < Math.abs(nearest - gas) ? mark : nearest,
  );
}

/** Finds the first conventional oven temperature of line, or else its first fan temperature. */
export function findOvenTemperature(line: string): LineDetails<TemperatureLine> | null {
  const figures = normalizeNumerals(line.slice(0, MAXIMUM_SEARCH_LENGTH))
    .toLowerCase()
    .split(SENTENCE_END)
    .filter(isAboutOven)
    .map((sentence) =>
      [...listDegreeFigures(sentence), ...listGasFigures(sentence)]
        .filter((figure) => figure.temperature !== null)
        .sort((left, right) => left.index - right.index),
    )
    .find((sentenceFigures) => sentenceFigures.length > 0);

  const temperature = (figures?.find((figure) => !figure.isFan) ?? figures?.[0])?.temperature;
  if (!temperature) return null;
  return {
    kind: 'temperature',
    celsius: temperature.nearestCelsius,
    fahrenheit: temperature.nearestFahrenheit,
    fanCelsius: temperature.nearestFanCelsius,
    gas: roundToChartMark(temperature.gas),
  };
}
