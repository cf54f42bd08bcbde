import { formatQuantity } from './formatQuantity';
import type { IngredientLine } from './parseIngredientLine';
import { listUnitReadings } from './selectQuantity';
import type { ChoiceReading, LineCorrection, UnresolvedReason } from './types';
import { hasAmbiguousNumber, isMass, type WrittenQuantity } from './writtenQuantity';

export interface Question {
  kind: 'question';
  reason: UnresolvedReason;
  answers: { reading: ChoiceReading; correction: LineCorrection }[];
}

function createQuestion(reason: UnresolvedReason, answers: Question['answers']): Question {
  return { kind: 'question', reason, answers };
}

export function findAmountQuestion(
  quantity: WrittenQuantity,
  correction: LineCorrection,
): Question | null {
  if (correction.amountReading || !hasAmbiguousNumber(quantity)) return null;
  return createQuestion(
    'amount',
    (['smaller', 'larger'] as const).map((amountReading) => ({
      reading: { type: 'amount', amountText: formatQuantity(quantity, 1, amountReading) },
      correction: { amountReading },
    })),
  );
}

/** Finds the first open question about the number, the scope or the unit of quantity. */
export function findQuantityQuestion(
  line: IngredientLine,
  quantity: WrittenQuantity,
  correction: LineCorrection,
): Question | null {
  const amountQuestion = findAmountQuestion(quantity, correction);
  if (amountQuestion) return amountQuestion;

  if (line.weightScope === null && !correction.weightScope) {
    return createQuestion(
      'weightScope',
      (['each', 'total'] as const).map((scope) => ({
        reading: { type: 'weightScope', scope },
        correction: { weightScope: scope },
      })),
    );
  }
  const unitReadings = listUnitReadings(line, quantity);
  if (unitReadings.length === 0 || unitReadings.some((unit) => unit === correction.unitReading))
    return null;
  return createQuestion(
    'unit',
    unitReadings.map((unit) => ({
      reading: { type: 'unit', unit },
      correction: { unitReading: unit },
    })),
  );
}

/** Finds the first open question that matters only when a density is applied to quantity. */
export function findDensityQuestion(
  { match, isLevel }: IngredientLine,
  quantity: WrittenQuantity,
  correction: LineCorrection,
): Question | null {
  if (match.type === 'ambiguous' && !correction.ingredientId) {
    return createQuestion(
      match.reason,
      match.ingredientIds.map((ingredientId) => ({
        reading: { type: 'ingredient', ingredientId },
        correction: { ingredientId },
      })),
    );
  }
  if (!isLevel && !isMass(quantity) && !correction.treatAsLevel) {
    return createQuestion('notLevel', [
      { reading: { type: 'level' }, correction: { treatAsLevel: true } },
    ]);
  }
  const isAnswered = correction.useEntryPreparation || correction.ingredientId;
  if (match.type !== 'known' || !match.hasPreparationConflict || isAnswered) return null;
  return createQuestion('preparation', [
    {
      reading: { type: 'entryPreparation', ingredientId: match.ingredientId },
      correction: { useEntryPreparation: true },
    },
  ]);
}
