import { isNeutralWord, matchName, type NameMatch } from './matchName';
import { NOTE_FILLER_WORDS, REMARK_START_WORDS } from './tables/descriptors';
import { ATTRIBUTE_RULES, GENERIC_NAMES, SUBSTITUTE_ENDINGS } from './tables/ingredientNames';
import { CONTAINER_WORDS } from './tables/lineWords';

/** One of the ingredients that a line offers; null when it is unknown. */
export type Alternative = (NameMatch & { isSubstitute?: boolean }) | null;

/** A longer note is a remark, not the name of a variety. */
const MAXIMUM_VARIETY_WORD_COUNT = 3;

function splitAtOr(words: readonly string[]): string[][] {
  const parts: string[][] = [[]];
  for (const word of words) {
    if (word === 'or') parts.push([]);
    else if (!CONTAINER_WORDS.has(word)) parts.at(-1)?.push(word);
  }
  return parts.filter((part) => part.length > 0);
}

function matchSubstitute(words: readonly string[]): Alternative {
  if (isRemark(words)) return null;
  const name = ` ${words.filter((word) => !isNeutralWord(word) && word !== 'melted').join(' ')}`;
  const ingredientIds = Object.entries(SUBSTITUTE_ENDINGS)
    .filter(([, endings]) => endings.some((ending) => name.endsWith(` ${ending}`)))
    .map(([ingredientId]) => ingredientId);
  return ingredientIds.length > 0
    ? { ingredientIds, isAmbiguous: false, isSubstitute: true }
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
    ATTRIBUTE_RULES.some(({ names, nouns }) => names.has(lastWord) && nouns.has(noun))
  );
}

/**
 * Whether words name no particular ingredient: "less", "other nuts", "see tip", "melted and
 * cooled".
 */
function isRemark(words: readonly string[]): boolean {
  if (['other', 'another', 'any', 'similar', 'your'].includes(words[0] ?? '')) return true;
  const ownWords = words.filter((word) => !isNeutralWord(word));
  const [firstWord] = ownWords;
  if (firstWord === undefined || REMARK_START_WORDS.has(firstWord) || /^\d/.test(firstWord))
    return true;
  // A participle is a remark in "heated until warm" but not in "dried cherries".
  return (
    firstWord.endsWith('ed') &&
    ownWords.slice(1, 2).every((word) => /ed$|ly$/.test(word) || REMARK_START_WORDS.has(word))
  );
}

/** Matches an alternative that can borrow the ending of a later one, fullName. */
function matchEarlierAlternative(
  words: readonly string[],
  fullName: readonly string[],
): Alternative {
  // In "plain or vanilla soy milk", both alternatives are soy milk.
  const isVariety = words.every(isNeutralWord) && matchName(fullName) === null;
  const substitute = isVariety ? matchSubstitute(fullName) : null;
  if (substitute) return substitute;

  const sharedMatch = matchWithSharedEnding(words, fullName) ?? matchName([...words, ...fullName]);
  return isAttribute(words, fullName)
    ? (sharedMatch ?? matchSubstitute([...words, ...fullName.slice(-1)]))
    : (matchName(words) ?? matchSubstitute(words) ?? sharedMatch);
}

/**
 * Matches the last alternative, which can borrow the start of the first: "walnut halves or
 * pieces".
 */
function matchLastAlternative(
  words: readonly string[],
  firstWords: readonly string[],
): Alternative {
  const sharedMatch =
    firstWords.length > 1 && !isRemark(words)
      ? matchName([...firstWords.slice(0, -1), ...words])
      : null;
  const ownMatch = matchName(words) ?? matchSubstitute(words);
  return words.length === 1 ? (sharedMatch ?? ownMatch) : (ownMatch ?? sharedMatch);
}

/**
 * Matches each alternative of a name such as "honey or maple syrup" or "light or dark brown
 * sugar".
 */
export function matchAlternatives(nameWords: readonly string[]): Alternative[] {
  const parts = splitAtOr(nameWords);
  const [firstPart = []] = parts;
  if (parts.length <= 1) return [matchName(firstPart)];

  return parts.flatMap((part, index) => {
    const laterParts = parts.slice(index + 1);
    const fullName =
      laterParts.find(
        (words) =>
          words.length > 1 && ATTRIBUTE_RULES.some(({ nouns }) => nouns.has(words.at(-1) ?? '')),
      ) ?? laterParts.at(-1);
    if (fullName) return [matchEarlierAlternative(part, fullName)];
    const match = matchLastAlternative(part, firstPart);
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
    const match: Alternative =
      matchName(part) ?? matchWithSharedEnding(part, ['', ...nameWords]) ?? matchSubstitute(part);
    const isAmongCurrent =
      match !== null &&
      !match.isSubstitute &&
      match.ingredientIds.every((id) => currentIds.includes(id));
    if (!isAmongCurrent) isNarrowing = false;
    if (match) return [match];
    const mayBeVariety = isGeneric && part.length <= MAXIMUM_VARIETY_WORD_COUNT;
    return (addsAlternatives || mayBeVariety) && !isRemark(part) ? [null] : [];
  });
  if (noteAlternatives.length === 0) return alternatives;
  return isNarrowing ? noteAlternatives : [...alternatives, ...noteAlternatives];
}
