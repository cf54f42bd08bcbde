import type { ClassifiedClause } from './classifyClauses';
import { getSign } from './parseQuantity';
import { CONTAINER_WORDS, EACH_WORDS, PORTION_WORDS, TOTAL_WORDS } from './tables/lineWords';
import { getValue, listStems } from './tokenize';
import type { WeightScope } from './types';
import {
  addQuantities,
  estimateSize,
  isCount,
  isMass,
  type WrittenQuantity,
} from './writtenQuantity';

/** No ingredient is denser than this, in grams per millilitre. */
const MAXIMUM_DENSITY = 2;

/** Adds two lists of equivalent quantities: "1 cup (200 g)" plus "2 tbsp (25 g)". */
function addEquivalents(
  left: WrittenQuantity[],
  right: WrittenQuantity[],
  sign: 1 | -1,
): WrittenQuantity[] {
  const [leftFirst] = left;
  const [rightFirst] = right;
  const firstSum = leftFirst && rightFirst && addQuantities(leftFirst, rightFirst, sign);
  if (!firstSum) return [];

  const leftMass = left.find(isMass);
  const rightMass = right.find(isMass);
  if (leftMass) {
    const massSum = addQuantities(leftMass, rightMass ?? rightFirst, sign);
    return massSum && rightMass ? [firstSum, massSum] : [massSum ?? firstSum];
  }
  // In "3 cups flour, plus 2 tbsp (400 g)", the weight is too large for the addend alone.
  const isTotal =
    rightMass &&
    estimateSize(rightMass.minimum) > MAXIMUM_DENSITY * estimateSize(rightFirst.minimum);
  return isTotal ? [firstSum, rightMass] : [firstSum];
}

function hasWordOf(clause: ClassifiedClause, words: ReadonlySet<string>): boolean {
  const tokens = [...clause.before, ...clause.after];
  // The "all" of "2 cups/250 g all-purpose flour" belongs to the name.
  const isPartOfName = clause.isBeforeName && clause.bracketGroup === 0;
  return (isPartOfName ? clause.before : tokens).some((token) => words.has(token.value));
}

/** Lists the equivalent measures that a line states, in order. A count is not a measure. */
export function collectQuantities(
  firstQuantity: WrittenQuantity,
  clauses: readonly ClassifiedClause[],
): WrittenQuantity[] {
  const startsWithCount = isCount(firstQuantity);
  let operand = { sign: 1 as 1 | -1, equivalents: startsWithCount ? [] : [firstQuantity] };
  const operands = [operand];
  // "2 sticks (4 oz each)" states no total.
  const statesItemSize =
    !startsWithCount &&
    clauses.some((clause) => clause.role === 'equivalent' && hasWordOf(clause, EACH_WORDS));

  for (const { role, quantity, before } of clauses) {
    if (quantity === null) continue;
    if (role === 'addend') {
      operand = { sign: getSign(getValue(before, 0)) ?? 1, equivalents: [quantity] };
      operands.push(operand);
    } else if (role === 'equivalent' && !statesItemSize) {
      operand.equivalents.push(quantity);
    }
  }
  if (startsWithCount && operands.length > 1) return [];
  return operands.reduce((total, { sign, equivalents }) => ({
    sign: 1,
    equivalents: addEquivalents(total.equivalents, equivalents, sign),
  })).equivalents;
}

/** Returns whether the measure after a count is that of each item, or null when both are plausible. */
export function inferWeightScope(clauses: readonly ClassifiedClause[]): WeightScope | null {
  const equivalents = clauses.filter((clause) => clause.role === 'equivalent');
  const statesEach = clauses.some(
    (clause) => clause.role !== 'extra' && hasWordOf(clause, EACH_WORDS),
  );
  const statesTotal = equivalents.some((clause) => hasWordOf(clause, TOTAL_WORDS));
  if (statesEach && statesTotal) return null;
  if (statesEach || statesTotal) return statesEach ? 'each' : 'total';

  const nameClauses = clauses.filter((clause) => clause.isBeforeName);
  const words = listStems(nameClauses.flatMap((clause) => [...clause.before, ...clause.after]));
  const isSoldByItem = words.some((word) => CONTAINER_WORDS.has(word) || PORTION_WORDS.has(word));
  const [first] = clauses.filter(
    (clause) =>
      clause.role === 'equivalent' ||
      (clause.bracketGroup === 0 &&
        listStems(clause.before).some((word) => CONTAINER_WORDS.has(word))),
  );
  const precedesNoun =
    first?.role === 'equivalent' && first.isBeforeName && first.description !== first.before;

  if (!precedesNoun) return isSoldByItem ? null : 'total';
  if (first.bracketGroup === 0 || isSoldByItem) return 'each';
  return words.includes('egg') ? 'total' : null;
}
