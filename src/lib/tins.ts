import type { LengthUnit, TinShape } from '../data/tinSizes';
import { type AmountRange, type AmountResult, parseAmount } from './parseAmount';

/** A tin as typed. sizeText is the diameter, side or length; only a rectangle uses widthText. */
export interface TinSpec {
  shape: TinShape;
  unit: LengthUnit;
  sizeText: string;
  widthText: string;
}

/** A tin's bounding box and base area. */
export interface TinGeometry {
  shape: TinShape;
  length: number;
  width: number;
  area: number;
}

/** Both tins in the unit of the From tin. */
export interface TinComparison {
  from: TinGeometry;
  to: TinGeometry;
  multiplier: number;
}

export const DIMENSION_RANGES: Record<LengthUnit, AmountRange> = {
  cm: { minimum: 5, maximum: 60 },
  in: { minimum: 2, maximum: 24 },
};

const CENTIMETRES_PER_UNIT: Record<LengthUnit, number> = { cm: 1, in: 2.54 };

export function parseDimension(text: string, unit: LengthUnit): AmountResult {
  return parseAmount(text, { range: DIMENSION_RANGES[unit] });
}

function measureTin(
  { shape, unit, sizeText, widthText }: TinSpec,
  outputUnit: LengthUnit,
): TinGeometry | null {
  const parsedLength = parseDimension(sizeText, unit);
  const parsedWidth = shape === 'rectangle' ? parseDimension(widthText, unit) : parsedLength;
  if (!parsedLength.ok || !parsedWidth.ok) return null;

  const scale = CENTIMETRES_PER_UNIT[unit] / CENTIMETRES_PER_UNIT[outputUnit];
  const length = parsedLength.value * scale;
  const width = parsedWidth.value * scale;
  return {
    shape,
    length,
    width,
    area: shape === 'round' ? Math.PI * (length / 2) ** 2 : length * width,
  };
}

/** Returns null when a dimension of either tin is invalid. */
export function compareTins(fromTin: TinSpec, toTin: TinSpec): TinComparison | null {
  const from = measureTin(fromTin, fromTin.unit);
  const to = measureTin(toTin, fromTin.unit);
  return from && to ? { from, to, multiplier: to.area / from.area } : null;
}
