import { OVEN_CHART } from '../../data/ovenChart';
import { normalizeNumerals } from '../normalizeNumerals';
import { convertOvenTemperature, type GasMark, type OvenTemperature } from '../oven';
import { parseAmount } from '../parseAmount';
import type { LineDetails, TemperatureLine } from './types';

interface Figure {
  index: number;
  temperature: OvenTemperature | null;
  isFan: boolean;
}

/** Only the start of a longer line is searched, which bounds the time that one line takes. */
const MAXIMUM_SEARCH_LENGTH = 2000;

// The patterns apply to normalized, lower-case text, in which º is "o" and ˚ is U+030A.
const SENTENCE_END = /[.!?] (?![cf]\b)/;
const OVEN_CONTEXT = /\b(?:ovens?|pre-?heat(?:ed)?|bak(?:e|ed|ing)|roast(?:ing)?|gas|fan)\b/;
const FALSE_OVEN_CONTEXT =
  /dutch oven|baking (?:soda|powder|paper|parchment|sheet|tray|dish|pan|tin)/g;
/** A number or range, an optional degree sign or word, and the scale. */
const DEGREES =
  /(?:^|[^\d.,]|[.,](?=\d{3}))(\d{2,3})(?:\.\d)?(?:°? ?(?:-|to) ?\d{2,3})?[ °o*\u030a-]{0,3}(?:deg(?:rees?|\.)? ?)?(c(?:elsius|elcius|entigrade)?|f(?:ahrenheit)?|fan)\b/g;
const GAS_MARK = /\b(?:gas(?: mark| mk\.?)?|regulo):? ?(\d(?:\/\d)?)(?!\d)/g;
const FAN_BEFORE = /(?:fan|convection)(?:[ :-]+(?:oven|assisted|forced|to|at))*[ :]*$/;
/** Captures the number to which "fan" belongs instead, if any: "180C (fan 160C)". */
const FAN_AFTER =
  /^[ (]*(?:(?:for|in|with|if using) )?(?:a )?(?:fan|convection)(?:[ :-]+(?:oven|assisted|forced))*[ :]*(\d{2,3})?/;
/** Precedes the temperature of food, or a difference of temperatures. */
const FOOD_TEMPERATURE_BEFORE =
  /(?:thermometer|internal|regist|\breads?\b|cent(?:er|re)|\bcool|\boil\b|syrup|water|milk|\buntil\b)(?!.*\b(?:oven|bake|roast|preheat)\b)|\bby $/;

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

    const fanAfter = FAN_AFTER.exec(sentence.slice(endIndex));
    const isFanAfter = fanAfter !== null && !(Number(fanAfter[1]) < degrees);
    const isFan =
      scale === 'fan' || isFanAfter || FAN_BEFORE.test(sentence.slice(previousEndIndex, index));
    previousEndIndex = endIndex + (isFanAfter ? fanAfter[0].length : 0);

    const isFoodTemperature = FOOD_TEMPERATURE_BEFORE.test(
      sentence.slice(Math.max(0, index - 100), index),
    );
    const isFahrenheit = scale !== 'fan' && scale.startsWith('f');
    return {
      index,
      isFan,
      temperature: isFoodTemperature ? null : convertDegrees(degrees, isFahrenheit, isFan),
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
    .filter((sentence) => OVEN_CONTEXT.test(sentence.replace(FALSE_OVEN_CONTEXT, '')))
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
