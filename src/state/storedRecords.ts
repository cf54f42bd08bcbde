/** Validation of the two stored records. docs/architecture.md describes their format. */
import { findIngredient } from '../lib/findIngredient';
import { CUP_STANDARDS, type CupStandard, WEIGHT_UNITS, type WeightUnit } from '../lib/units';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export interface Settings {
  cupStandard: CupStandard;
  weightUnit: WeightUnit;
  theme: (typeof THEME_PREFERENCES)[number];
}

export interface Pin {
  ingredientId: string;
  /** ISO 8601 date and time. */
  pinnedAt: string;
}

const SCHEMA_VERSION = 1;
const DEFAULT_SETTINGS: Settings = { cupStandard: 'us', weightUnit: 'g', theme: 'system' };

function parseJson(json: string | undefined): unknown {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isOneOf<Value>(value: unknown, allowedValues: readonly Value[]): value is Value {
  return allowedValues.some((allowedValue) => allowedValue === value);
}

function isPin(value: unknown): value is Pin {
  if (!isRecord(value)) return false;
  const { ingredientId, pinnedAt } = value;
  return (
    typeof ingredientId === 'string' &&
    findIngredient(ingredientId) !== undefined &&
    typeof pinnedAt === 'string' &&
    !Number.isNaN(Date.parse(pinnedAt))
  );
}

export function serializeSettings({ cupStandard, weightUnit, theme }: Settings): string {
  return JSON.stringify({ cupStandard, weightUnit, theme, schemaVersion: SCHEMA_VERSION });
}

/** Returns the default settings when json is absent or fails validation. */
export function parseSettings(json: string | undefined): Settings {
  const record = parseJson(json);
  if (!isRecord(record) || record.schemaVersion !== SCHEMA_VERSION) return DEFAULT_SETTINGS;

  const { cupStandard, weightUnit, theme } = record;
  const isValid =
    isOneOf(cupStandard, CUP_STANDARDS) &&
    isOneOf(weightUnit, WEIGHT_UNITS) &&
    isOneOf(theme, THEME_PREFERENCES);
  return isValid ? { cupStandard, weightUnit, theme } : DEFAULT_SETTINGS;
}

/** Returns the valid pins of known ingredients, most recent first, one per ingredient. */
export function parsePins(json: string | undefined): Pin[] {
  const records = parseJson(json);
  if (!Array.isArray(records)) return [];

  return records
    .filter(isPin)
    .sort((left, right) => Date.parse(right.pinnedAt) - Date.parse(left.pinnedAt))
    .filter(
      (pin, index, pins) =>
        pins.findIndex(({ ingredientId }) => ingredientId === pin.ingredientId) === index,
    );
}
