import { findIngredient } from '../findIngredient';
import {
  findAmountQuestion,
  findDensityQuestion,
  findQuantityQuestion,
  type Question,
} from './findQuestion';
import { formatQuantity } from './formatQuantity';
import { measureLine } from './measureLine';
import type { IngredientLine } from './parseIngredientLine';
import { findCupsAndSpoons, selectQuantity } from './selectQuantity';
import type {
  ConvertedLine,
  LineCorrection,
  LineDetails,
  RecipeOptions,
  ScaledLine,
  TextLine,
  UnresolvedLine,
} from './types';
import { isCount, isMass } from './writtenQuantity';

type Outcome = LineDetails<ConvertedLine> | LineDetails<ScaledLine> | Question;

function scaleLine(
  line: IngredientLine,
  reason: ScaledLine['reason'],
  correction: LineCorrection,
  options: RecipeOptions,
): Outcome {
  const startsWithCount = isCount(line.firstQuantity);
  const statedVolume =
    options.target === 'volume' && !startsWithCount ? findCupsAndSpoons(line) : undefined;
  const quantity = statedVolume ?? line.firstQuantity;
  return (
    findAmountQuestion(quantity, correction) ?? {
      kind: 'scaled',
      quantityText: formatQuantity(
        quantity,
        options.multiplier,
        correction.amountReading ?? 'smaller',
      ),
      name: line.itemName,
      reason: startsWithCount && reason === 'unknownIngredient' ? 'count' : reason,
      hasExtraAmount: line.hasExtraAmount,
    }
  );
}

function evaluateLine(
  line: IngredientLine,
  correction: LineCorrection,
  options: RecipeOptions,
): Outcome {
  const quantity = selectQuantity(line);
  if (quantity === undefined) return scaleLine(line, 'count', correction, options);

  const { match } = line;
  const ingredient = findIngredient(
    correction.ingredientId ?? (match.type === 'known' ? match.ingredientId : ''),
  );
  const isVolumeTarget = options.target === 'volume';
  const needsDensity = isVolumeTarget || !isMass(quantity) || correction.unitReading === 'floz';
  if (needsDensity && !ingredient && match.type !== 'ambiguous') {
    return scaleLine(line, 'unknownIngredient', correction, options);
  }
  // Nobody measures "3 eggs (150 g)" in cups.
  if (isVolumeTarget && isCount(line.firstQuantity) && ingredient?.id.startsWith('egg-')) {
    return scaleLine(line, 'count', correction, options);
  }

  const statedVolume = isVolumeTarget ? findCupsAndSpoons(line) : undefined;
  const question =
    findQuantityQuestion(line, statedVolume ?? quantity, correction) ??
    findQuantityQuestion(line, quantity, correction) ??
    (needsDensity ? findDensityQuestion(line, statedVolume ?? quantity, correction) : null);
  // No answer would change cups and spoons that stay cups and spoons.
  if (question)
    return statedVolume ? scaleLine(line, 'keptAsWritten', correction, options) : question;

  return {
    kind: 'converted',
    ...measureLine(line, quantity, ingredient, correction, options),
    ingredientId: ingredient?.id ?? null,
    name: line.name,
    hasExtraAmount: line.hasExtraAmount,
  };
}

/** Converts a parsed line, or lists the choices that its first open question offers. */
export function convertIngredientLine(
  line: IngredientLine,
  storedCorrection: LineCorrection,
  options: RecipeOptions,
):
  | LineDetails<ConvertedLine>
  | LineDetails<ScaledLine>
  | LineDetails<UnresolvedLine>
  | LineDetails<TextLine> {
  const { keepAsWritten, ingredientId, ...answers } = storedCorrection;
  const correction = findIngredient(ingredientId ?? '') ? { ...answers, ingredientId } : answers;
  const isKept = keepAsWritten && ingredientId === undefined;
  const outcome = isKept
    ? scaleLine(line, 'keptAsWritten', correction, options)
    : evaluateLine(line, correction, options);
  if (outcome.kind !== 'question') return outcome;
  // An ambiguous number cannot be multiplied.
  if (isKept) return { kind: 'text', isHeading: false };

  const choices = outcome.answers.map((answer) => {
    const answeredCorrection = { ...correction, ...answer.correction };
    const next = evaluateLine(line, answeredCorrection, options);
    const result =
      next.kind === 'converted'
        ? { measure: next.measure, maximumMeasure: next.maximumMeasure }
        : null;
    return { ...answer.reading, correction: answeredCorrection, result };
  });
  return { kind: 'unresolved', reason: outcome.reason, choices };
}
