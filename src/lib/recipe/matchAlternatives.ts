import { isNeutralWord, matchName, type NameMatch } from './matchName';
import { NOTE_FILLER_WORDS, REMARK_START_WORDS } from './tables/descriptors';
import {
  ATTRIBUTE_NAMES,
  GENERIC_NAMES,
  PRODUCT_NOUNS,
  SUBSTITUTE_IDS,
} from './tables/ingredientNames';

/** One of the ingredients that a line offers; null when it is unknown. */
export type Alternative = (NameMatch & { isSubstitute?: boolean }) | null;

/** A longer note is a remark, not the name of a variety. */
const MAXIMUM_VARIETY_WORD_COUNT = 3;

function splitAtOr(words: readonly string[]): string[][] {
  const parts: string[][] = [[]];
  for (const word of words) {
    if (word === 'or') parts.push([]);
    else parts.at(-1)?.push(word);
  }
  return parts;
}

function matchSubstitute(words: readonly string[]): Alternative {
  const name = words.filter((word) => !isNeutralWord(word) && word !== 'melted').join(' ');
  const ingredientId = SUBSTITUTE_IDS.get(name);
  return ingredientId
    ? { ingredientIds: [ingredientId], isAmbiguous: false, isSubstitute: true }
    : null;
}

/** Matches words followed by the longest possible ending of fullName: "light" + "brown sugar". */
function matchWithSharedEnding(
  words: readonly string[],
  fullName: readonly string[],
): NameMatch | null {
  for (let index = 1; index < fullName.length; index += 1) {
    const match = matchName([...words, ...fullName.slice(index)]);
    if (match) return match;
  }
  return null;
}

/** Whether words qualify the noun that ends fullName, as "rice" does in "rice or cider vinegar". */
function isAttribute(words: readonly string[], fullName: readonly string[]): boolean {
  const lastWord = words.at(-1) ?? '';
  const noun = fullName.at(-1) ?? '';
  return (
    fullName.length > 1 &&
    lastWord !== noun &&
    ATTRIBUTE_NAMES.has(lastWord) &&
    PRODUCT_NOUNS.has(noun)
  );
}

/** Whether words name no particular ingredient: "less", "other nuts", "see tip", "melted and cooled". */
function isRemark(words: readonly string[]): boolean {
  if (['other', 'another', 'any', 'similar', 'your'].includes(words[0] ?? '')) return true;
  const word = words.find((candidate) => !isNeutralWord(candidate));
  return word === undefined || REMARK_START_WORDS.has(word) || /^\d|ed$/.test(word);
}

/** Matches each alternative of a name such as "honey or maple syrup" or "light or dark brown sugar". */
export function matchAlternatives(nameWords: readonly string[]): Alternative[] {
  const parts = splitAtOr(nameWords);
  if (parts.length === 1) return [matchName(nameWords)];

  const firstPart = parts[0] ?? [];
  const lastPart = parts.at(-1) ?? [];
  return parts.flatMap((part) => {
    if (part !== lastPart) {
      const ownMatch = isAttribute(part, lastPart) ? null : matchName(part);
      const sharedMatch = matchWithSharedEnding(part, lastPart);
      // "milk or dark chocolate chips" shares its ending; "white sugar or brown sugar" does not.
      const sharesEnding = ownMatch === null || part.at(-1) !== lastPart.at(-1);
      return [(sharesEnding ? sharedMatch : null) ?? ownMatch ?? matchSubstitute(part)];
    }
    // In "walnut halves or pieces" and "coconut butter or oil", one word replaces the last.
    const sharedMatch =
      part.length === 1 && firstPart.length > 1
        ? matchName([...firstPart.slice(0, -1), ...part])
        : null;
    const match = sharedMatch ?? matchName(part) ?? matchSubstitute(part);
    return match === null && isRemark(part) ? [] : [match];
  });
}

/**
 * Applies a note to the alternatives of a name. A note can narrow them, "kosher salt (Morton)",
 * or add to them, "honey (or maple syrup)".
 */
export function applyNote(
  alternatives: Alternative[],
  nameWords: readonly string[],
  noteWords: readonly string[],
): Alternative[] {
  const addsAlternatives = noteWords[0] === 'or';
  const isGeneric = GENERIC_NAMES.has(nameWords.filter((word) => !isNeutralWord(word)).join(' '));
  const parts = splitAtOr(noteWords.filter((word) => !NOTE_FILLER_WORDS.has(word))).filter(
    (part) => !part.every(isNeutralWord),
  );
  const currentIds = alternatives.flatMap((alternative) => alternative?.ingredientIds ?? []);

  let isNarrowing = !addsAlternatives && alternatives.length === 1;
  const noteAlternatives = parts.flatMap((part): Alternative[] => {
    const variety = matchName([...nameWords, ...part]);
    if (variety) return [variety];

    // In "milk (rice or oat)", the words name kinds of milk.
    if (!addsAlternatives && isAttribute(part, ['', ...nameWords])) {
      isNarrowing = false;
      return [null];
    }
    const match =
      matchName(part) ?? matchWithSharedEnding(part, ['', ...nameWords]) ?? matchSubstitute(part);
    if (match === null || !match.ingredientIds.every((id) => currentIds.includes(id)))
      isNarrowing = false;
    if (match) return [match];
    const mayBeVariety = isGeneric && part.length <= MAXIMUM_VARIETY_WORD_COUNT;
    return (addsAlternatives || mayBeVariety) && !isRemark(part) ? [null] : [];
  });
  if (noteAlternatives.length === 0) return alternatives;
  return isNarrowing ? noteAlternatives : [...alternatives, ...noteAlternatives];
}
