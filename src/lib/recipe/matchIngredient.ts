import { findIngredient } from '../findIngredient';
import { isWithinTolerance } from '../rounding';
import type { ClassifiedClause } from './classifyClauses';
import { type Alternative, applyNote, matchAlternatives } from './matchAlternatives';
import { hasRuleWord, isNeutralWord } from './matchName';
import { removeBrands } from './removeBrands';
import { LIST_ADJECTIVES, UNCOOKED_WORDS } from './tables/descriptors';
import { KOSHER_SALT_IDS } from './tables/ingredientNames';
import { REMARK_WORDS } from './tables/lineWords';
import { listStems } from './tokenize';

export type IngredientMatch =
  | { type: 'unknown' }
  | { type: 'known'; ingredientId: string; hasPreparationConflict: boolean }
  | {
      type: 'ambiguous';
      reason: 'saltBrand' | 'ingredient' | 'alternatives';
      ingredientIds: string[];
    };

/** Largest relative difference in density at which alternatives share a result. */
const DENSITY_TOLERANCE = 0.05;
const UNKNOWN: IngredientMatch = { type: 'unknown' };

function isKnownName(words: readonly string[]): boolean {
  return matchAlternatives(words).some((alternative) => alternative !== null);
}

/**
 * Returns the name continued by words, as in "cold, unsalted butter", or null if words are a note.
 */
function joinName(nameWords: readonly string[], words: readonly string[]): string[] | null {
  if (nameWords.every((word) => isNeutralWord(word) || LIST_ADJECTIVES.has(word)))
    return [...nameWords, ...words];
  if (isKnownName(nameWords) || !isKnownName(words)) return null;
  if (words[0] === 'or') {
    // "canola, or other neutral oil" continues the name; "mirin, or sugar" does not.
    const joinedWords = [...nameWords, ...words];
    return matchAlternatives(joinedWords)[0] ? joinedWords : null;
  }
  // "corn, peanut or vegetable oil" is a list; "all-purpose, unbleached flour" is one name.
  return words.includes('or') ? [...nameWords, 'or', ...words] : [...nameWords, ...words];
}

function splitNameAndNotes(clauses: readonly ClassifiedClause[]): {
  nameWords: string[];
  notes: string[][];
} {
  let nameWords: string[] = [];
  const notes: string[][] = [];
  for (const { description, bracketGroup } of clauses) {
    const words = removeBrands(listStems(description));
    if (words.length === 0) continue;
    const joinedWords = bracketGroup === 0 ? joinName(nameWords, words) : null;
    if (joinedWords) nameWords = joinedWords;
    else notes.push(words);
  }
  return { nameWords, notes };
}

function hasEqualDensities(ingredientIds: readonly string[]): boolean {
  const densities = ingredientIds.map((id) => findIngredient(id)?.densityGPerMl ?? 0);
  return isWithinTolerance(Math.min(...densities), Math.max(...densities), DENSITY_TOLERANCE);
}

function hasPreparationConflict(
  ingredientId: string,
  nameWords: readonly string[],
  notes: readonly string[][],
): boolean {
  // "sifted, then measured" and "sifted before measuring" describe what is in the cup.
  const noteWords = notes.flat();
  const isPreparedFirst = /then measure|before measur/.test(noteWords.join(' '));
  const measuredWords = isPreparedFirst ? [...nameWords, ...noteWords] : nameWords;
  const isMeasuredUncooked = nameWords.some((word) => UNCOOKED_WORDS.has(word));
  return (
    hasRuleWord(ingredientId, 'conflictsInName', measuredWords) ||
    (!isMeasuredUncooked && hasRuleWord(ingredientId, 'conflictsInNote', noteWords)) ||
    hasRuleWord(ingredientId, 'conflicts', [...nameWords, ...noteWords])
  );
}

function getAmbiguityReason(
  alternatives: readonly Alternative[],
  ingredientIds: readonly string[],
): 'saltBrand' | 'ingredient' | 'alternatives' {
  if (ingredientIds.every((id) => KOSHER_SALT_IDS.includes(id))) return 'saltBrand';
  return alternatives.length > 1 ? 'alternatives' : 'ingredient';
}

/**
 * Identifies the ingredient of a line. unitModifiers are words such as "packed" before the unit.
 */
export function matchIngredient(
  clauses: readonly ClassifiedClause[],
  unitModifiers: string[],
): IngredientMatch {
  const { nameWords, notes } = splitNameAndNotes(clauses);
  const nameAlternatives = matchAlternatives(nameWords);
  if (nameAlternatives.every((alternative) => !alternative || alternative.isSubstitute))
    return UNKNOWN;

  const ownNotes = notes.filter(([firstWord = '']) => !REMARK_WORDS.has(firstWord));
  const alternatives = ownNotes.reduce(
    (current, note) => applyNote(current, nameWords, note),
    nameAlternatives,
  );
  const entries = alternatives.filter((alternative) => alternative !== null);
  const ingredientIds = [
    ...new Set(
      entries.filter((entry) => !entry.isSubstitute).flatMap((entry) => entry.ingredientIds),
    ),
  ];
  const [ingredientId] = ingredientIds;
  if (ingredientId === undefined) return UNKNOWN;

  const qualifiers = [
    ...(alternatives.includes(null) ? [] : nameWords),
    ...ownNotes.filter((note) => note[0] !== 'or').flat(),
  ];
  if (hasRuleWord(ingredientId, 'exclusions', qualifiers)) return UNKNOWN;

  const isCertain =
    alternatives.every((alternative) => alternative?.isAmbiguous === false) &&
    hasEqualDensities(entries.flatMap((entry) => entry.ingredientIds));
  if (!isCertain) {
    return {
      type: 'ambiguous',
      reason: getAmbiguityReason(alternatives, ingredientIds),
      ingredientIds,
    };
  }
  // "not packed" reads as "unpacked".
  const negatedNotes = notes
    .filter((note) => note[0] === 'not')
    .map((note) => [`un${note.at(-1)}`]);
  return {
    type: 'known',
    ingredientId,
    hasPreparationConflict: hasPreparationConflict(
      ingredientId,
      [...unitModifiers, ...nameWords],
      [...ownNotes, ...negatedNotes],
    ),
  };
}
