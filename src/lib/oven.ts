import { OVEN_CHART, type OvenRow } from '../data/ovenChart';
import type { AmountRange } from './parseAmount';
import { roundToDecimals, roundToStep } from './rounding';

export const OVEN_UNITS = ['celsius', 'fahrenheit', 'gas', 'fan'] as const;

export type OvenUnit = (typeof OVEN_UNITS)[number];
export type GasMark = number | 'belowChart' | 'aboveChart';

export interface OvenTemperature {
  celsius: number;
  fahrenheit: number;
  fanCelsius: number;
  /** Interpolated between chart rows, to the nearest quarter. */
  gas: GasMark;
  nearestCelsius: number;
  nearestFahrenheit: number;
  nearestFanCelsius: number;
}

const FAN_OFFSET_CELSIUS = 20;
const CELSIUS_STEP = 10;
const FAHRENHEIT_STEP = 25;
const GAS_STEP = 0.25;

/** Conventional 50–300 °C in each unit; for gas, the extent of the chart. */
export const OVEN_RANGES: Record<OvenUnit, AmountRange> = {
  celsius: { minimum: 50, maximum: 300 },
  fahrenheit: { minimum: 122, maximum: 572 },
  gas: { minimum: 0.25, maximum: 9 },
  fan: { minimum: 30, maximum: 280 },
};

/** Interpolates linearly from one chart column to another; extrapolates beyond the chart. */
function interpolateChart(
  value: number,
  fromColumn: keyof OvenRow,
  toColumn: keyof OvenRow,
): number {
  const upperIndex = OVEN_CHART.findIndex(
    (row, index) => index === OVEN_CHART.length - 1 || (index > 0 && row[fromColumn] >= value),
  );
  const [lowerRow, upperRow] = OVEN_CHART.slice(upperIndex - 1) as [OvenRow, OvenRow];
  const ratio = (value - lowerRow[fromColumn]) / (upperRow[fromColumn] - lowerRow[fromColumn]);
  return lowerRow[toColumn] + ratio * (upperRow[toColumn] - lowerRow[toColumn]);
}

function roundGasMark(gas: number): GasMark {
  if (gas < OVEN_RANGES.gas.minimum) return 'belowChart';
  if (gas > OVEN_RANGES.gas.maximum) return 'aboveChart';
  return roundToStep(gas, GAS_STEP);
}

function calculateEquivalents(value: number, unit: OvenUnit): Omit<OvenRow, 'fanCelsius'> {
  switch (unit) {
    case 'celsius':
      return {
        celsius: value,
        fahrenheit: (value * 9) / 5 + 32,
        gas: interpolateChart(value, 'celsius', 'gas'),
      };
    case 'fahrenheit':
      return {
        celsius: ((value - 32) * 5) / 9,
        fahrenheit: value,
        gas: interpolateChart(value, 'fahrenheit', 'gas'),
      };
    case 'gas':
      return {
        celsius: interpolateChart(value, 'gas', 'celsius'),
        fahrenheit: interpolateChart(value, 'gas', 'fahrenheit'),
        gas: value,
      };
    case 'fan':
      return calculateEquivalents(value + FAN_OFFSET_CELSIUS, 'celsius');
  }
}

/** Converts value to every unit, with degrees to 1 decimal. Returns null outside OVEN_RANGES. */
export function convertOvenTemperature(value: number, unit: OvenUnit): OvenTemperature | null {
  if (value < OVEN_RANGES[unit].minimum || value > OVEN_RANGES[unit].maximum) return null;

  const { celsius, fahrenheit, gas } = calculateEquivalents(value, unit);
  const nearestCelsius = roundToStep(celsius, CELSIUS_STEP);
  return {
    celsius: roundToDecimals(celsius, 1),
    fahrenheit: roundToDecimals(fahrenheit, 1),
    fanCelsius: roundToDecimals(celsius - FAN_OFFSET_CELSIUS, 1),
    gas: roundGasMark(gas),
    nearestCelsius,
    nearestFahrenheit: roundToStep(fahrenheit, FAHRENHEIT_STEP),
    nearestFanCelsius: nearestCelsius - FAN_OFFSET_CELSIUS,
  };
}

/** Returns the chart row within ¼ of gas. The rows ¼ and ½ match only their own mark. */
export function findMatchingChartRow(gas: GasMark): OvenRow | undefined {
  if (typeof gas !== 'number') return undefined;
  return OVEN_CHART.find((row) => Math.abs(row.gas - gas) <= (row.gas < 1 ? 0 : GAS_STEP));
}
