import { NOT_LEVEL_WORDS, UNIT_MODIFIER_WORDS, UNIT_SIZE_WORDS } from './tables/lineWords';
import { CAPITAL_SPOON, TABLESPOON, UNIT_DEFINITIONS, type UnitDefinition } from './tables/units';
import { getValue, joinTokens, skipTokens, stemWord, type Token } from './tokenize';

export interface WrittenUnit {
  definition: UnitDefinition;
  /** As written, with its modifiers: "heaped tbsp". */
  text: string;
  /** The words between the number and the unit. */
  modifiers: string[];
}

interface ParsedUnit extends WrittenUnit {
  endIndex: number;
}

/** First words of a unit name that has two: "fl. oz", "dessert spoon". */
const UNIT_PREFIXES = ['fl', 'fluid', 'dessert', 'table', 'tea'];
/** Names that start with a unit word. */
const FALSE_UNITS = ['t bone', 'pound cake', 'cup cake', 'cup mushroom'];

let unitsByWord: Map<string, UnitDefinition> | undefined;

function findUnitDefinition(word: string): UnitDefinition | undefined {
  unitsByWord ??= new Map(
    UNIT_DEFINITIONS.flatMap((definition) =>
      [...definition.names, ...definition.abbreviations].map((name) => [name, definition] as const),
    ),
  );
  return unitsByWord.get(word) ?? unitsByWord.get(stemWord(word));
}

function isUnitModifier(word: string): boolean {
  return NOT_LEVEL_WORDS.has(word) || UNIT_SIZE_WORDS.has(word) || UNIT_MODIFIER_WORDS.has(word);
}

function skipJoiners(tokens: readonly Token[], startIndex: number): number {
  return skipTokens(tokens, startIndex, (value) => value === '.' || value === '-');
}

function isFalseUnit(tokens: readonly Token[], unitIndex: number): boolean {
  const nextIndex = skipJoiners(tokens, unitIndex + 1);
  const phrase = `${getValue(tokens, unitIndex)} ${stemWord(getValue(tokens, nextIndex))}`;
  return FALSE_UNITS.includes(phrase) && getValue(tokens, nextIndex + 1) !== 'flour';
}

/** Skips the name of the measure that a size in millilitres describes: "15ml tablespoons". */
function skipMeasureName(
  tokens: readonly Token[],
  index: number,
  { size }: UnitDefinition,
): number {
  if (size.unit !== 'ml') return index;
  const nextUnit = findUnitDefinition(getValue(tokens, index))?.size.unit;
  return nextUnit === 'tbsp' || nextUnit === 'tsp' || nextUnit === 'cup' ? index + 1 : index;
}

function resolveCapitalSpoon(tokens: readonly Token[]): UnitDefinition {
  return tokens.some(({ text }) => text !== text.toUpperCase()) ? TABLESPOON : CAPITAL_SPOON;
}

/** Parses the unit that follows a number: "-ounce", "heaped tbsp.", "of a cup", "fl oz". */
export function parseUnit(tokens: readonly Token[], startIndex: number): ParsedUnit | null {
  const firstIndex = skipTokens(tokens, startIndex, (value) =>
    ['-', 'of', 'a', 'an', 'rd', 'th'].includes(value),
  );
  const nameIndex = skipTokens(
    tokens,
    firstIndex,
    (value) => value === '-' || isUnitModifier(value),
  );
  const prefix = UNIT_PREFIXES.find((word) => word === getValue(tokens, nameIndex)) ?? '';
  const lastIndex = prefix === '' ? nameIndex : skipJoiners(tokens, nameIndex + 1);

  const definition = findUnitDefinition(prefix + getValue(tokens, lastIndex));
  if (definition === undefined || isFalseUnit(tokens, lastIndex)) return null;

  const endIndex = skipMeasureName(tokens, lastIndex + 1, definition);
  return {
    definition: tokens[lastIndex]?.text === 'T' ? resolveCapitalSpoon(tokens) : definition,
    text: joinTokens(tokens.slice(firstIndex, lastIndex + 1)),
    modifiers: tokens.slice(firstIndex, nameIndex).map((token) => token.value),
    endIndex: getValue(tokens, endIndex) === '.' ? endIndex + 1 : endIndex,
  };
}
