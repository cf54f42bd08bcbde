import { type ClassifiedClause, hasQualifier } from './classifyClauses';
import { getSign } from './parseQuantity';
import { EACH_WORDS } from './tables/lineWords';
import { getValue } from './tokenize';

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
    clauses.some((clause) => clause.role === 'equivalent' && hasQualifier(clause, EACH_WORDS));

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
