import { addCountReading } from './addCountReading';
import { type ClassifiedClause, classifyClauses } from './classifyClauses';
import { collectQuantities } from './collectQuantities';
import { inferWeightScope, removeLaterSizes } from './inferWeightScope';
import { locateAmount } from './locateAmount';
import { markFluidOunces } from './markFluidOunces';
import { type IngredientMatch, matchIngredient } from './matchIngredient';
import { splitClauses } from './splitClauses';
import { EQUIPMENT_WORDS, NOT_LEVEL_WORDS, UNIT_SIZE_WORDS } from './tables/lineWords';
import { getValue, joinTokens, listStems, type Token } from './tokenize';
import type { WeightScope } from './types';
import { isCount, listTerms, type WrittenQuantity } from './writtenQuantity';

/** What an ingredient line states, independent of any option or correction. */
export interface IngredientLine {
  /** The first amount: a count or a measure. */
  firstQuantity: WrittenQuantity;
  /** The equivalent measures of the line, in order. */
  quantities: WrittenQuantity[];
  /** Whether quantities measure each counted item or all of them; null when that is ambiguous. */
  weightScope: WeightScope | null;
  match: IngredientMatch;
  name: string;
  /** The name with the size of each item: "(8 oz) packages cream cheese". */
  itemName: string;
  isLevel: boolean;
  hasExtraAmount: boolean;
}

const EMPTY_BRACKETS = / ?[([][ ,;/]*[)\]]/g;
const PUNCTUATION_AFTER_BRACKET = /\([ ,;/]+/g;
const DANGLING_PUNCTUATION = /^(?:[ ,;:/)\]|=-]|of )+|[ ,;:/|=-]+$|[,;] ?(?=[,;)])| (?=[,)])/gi;

function formatName(tokens: readonly Token[]): string {
  return joinTokens(tokens)
    .replace(EMPTY_BRACKETS, '')
    .replace(PUNCTUATION_AFTER_BRACKET, '(')
    .replace(DANGLING_PUNCTUATION, '');
}

/** Removes the restated amounts, which a multiplier would falsify. */
function removeQuantities(tokens: readonly Token[], clauses: readonly ClassifiedClause[]): Token[] {
  const removedTokens = new Set(
    clauses
      .filter(({ role }) => role === 'equivalent' || role === 'addend')
      .flatMap(({ before, quantityTokens, after, description }) =>
        [...before, ...quantityTokens, ...after].filter((token) => !description.includes(token)),
      ),
  );
  return tokens.filter((token) => !removedTokens.has(token));
}

function listNameWords(clauses: readonly ClassifiedClause[]): string[] {
  const nameClause = clauses.find(
    (clause) => clause.bracketGroup === 0 && clause.description.length > 0,
  );
  return listStems(nameClause?.description ?? []);
}

/** Whether the line sizes a piece of equipment: "2 lb loaf tin", unlike "400 g tin". */
function isEquipment(nameWords: readonly string[]): boolean {
  return nameWords.length > 1 && EQUIPMENT_WORDS.has(nameWords.at(-1) ?? '');
}

/** Whether no word makes the measure heaped or scant. modifiers are the words before the unit. */
function isLevelMeasure(
  modifiers: readonly string[],
  clauses: readonly ClassifiedClause[],
): boolean {
  const laterWords = listStems(
    clauses.flatMap(({ role, before, after, description }) =>
      role === 'equivalent' ? [...before, ...after] : description,
    ),
  );
  return (
    !modifiers.some((word) => UNIT_SIZE_WORDS.has(word)) &&
    ![...modifiers, ...laterWords].some((word) => NOT_LEVEL_WORDS.has(word))
  );
}

/** Whether a count follows the measure: "400 g tin x 2". */
function hasTrailingFactor(tokens: readonly Token[]): boolean {
  return tokens.some(
    (token, index) =>
      ['x', '×'].includes(token.value) &&
      tokens[index + 1]?.type === 'number' &&
      tokens[index - 1]?.type !== 'number' &&
      ['', ')', ','].includes(getValue(tokens, index + 2)),
  );
}

/** Parses a line that gives an amount of an ingredient. Returns null for any other line. */
export function parseIngredientLine(lineTokens: Token[]): IngredientLine | null {
  const located = locateAmount(lineTokens);
  if (located === null) return null;

  const { tokens, startIndex } = located;
  const quantity = addCountReading(located);
  const restTokens = tokens.slice(quantity.endIndex);
  const clauses = classifyClauses(splitClauses(tokens, quantity.endIndex));
  const nameWords = listNameWords(clauses);
  if (isEquipment(nameWords) || (!isCount(quantity) && hasTrailingFactor(restTokens))) return null;

  const amountClauses = isCount(quantity) ? removeLaterSizes(clauses) : clauses;
  const quantities = collectQuantities(quantity, amountClauses);
  const modifiers = [
    ...tokens.slice(0, startIndex).map((token) => token.value),
    ...quantities.flatMap(listTerms).flatMap((term) => term.unit?.modifiers ?? []),
  ];
  const match = matchIngredient(clauses, modifiers);
  const isSingleItem = quantity.maximum === null && quantity.minimum[0]?.readings.larger === 1;
  const weightScope = isCount(quantity)
    ? (inferWeightScope(amountClauses) ?? (isSingleItem ? 'each' : null))
    : 'total';
  const name = formatName(removeQuantities(restTokens, clauses));

  return {
    firstQuantity: isCount(quantity) ? quantity : (quantities[0] ?? quantity),
    quantities: markFluidOunces(quantities, match, nameWords.at(-1) ?? ''),
    weightScope,
    match,
    name,
    itemName: weightScope === 'total' ? name : formatName(restTokens),
    isLevel: isLevelMeasure(modifiers, clauses),
    hasExtraAmount: clauses.some(
      ({ role }) => role === 'extra' || (role === 'addend' && quantities.length === 0),
    ),
  };
}
