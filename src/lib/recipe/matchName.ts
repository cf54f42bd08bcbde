import { INGREDIENTS } from '../../data/ingredients';
import { DESCRIPTOR_RULES, NEUTRAL_DESCRIPTORS } from './tables/descriptors';
import { AMBIGUOUS_NAMES, EXTRA_NAMES } from './tables/ingredientNames';
import { CONTAINER_WORDS, NOT_LEVEL_WORDS } from './tables/lineWords';
import { listStems, tokenize } from './tokenize';

export interface NameMatch {
  ingredientIds: readonly string[];
  /** Whether the user must choose among ingredientIds, even if there is only one. */
  isAmbiguous: boolean;
}

interface NameEntry extends NameMatch {
  words: string[];
  /** The words that can accompany the name, in addition to the neutral descriptors. */
  optionalWords: ReadonlySet<string>;
}

type RuleField = 'allowed' | 'conflictsInName' | 'conflicts' | 'conflictsInNote' | 'exclusions';

let entriesByLastWord: Map<string, NameEntry[]> | undefined;
const ruleWordCache = new Map<string, string[]>();

/** Lists the words in one field of the descriptor rules that apply to ingredientId. */
function listRuleWords(ingredientId: string, field: RuleField): string[] {
  const cacheKey = `${ingredientId} ${field}`;
  const words =
    ruleWordCache.get(cacheKey) ??
    DESCRIPTOR_RULES.filter(({ ids }) =>
      ids
        .split(' ')
        .some((id) => id === ingredientId || (id.endsWith('-') && ingredientId.startsWith(id))),
    ).flatMap((rule) => rule[field]?.split(' ') ?? []);
  ruleWordCache.set(cacheKey, words);
  return words;
}

export function hasRuleWord(
  ingredientId: string,
  field: RuleField,
  words: readonly string[],
): boolean {
  return listRuleWords(ingredientId, field).some((word) => words.includes(word));
}

function splitName(name: string): string[] {
  return listStems(tokenize(name));
}

function listDescriptors(ingredientId: string): string[] {
  const fields: RuleField[] = ['allowed', 'conflictsInName', 'conflicts'];
  return fields.flatMap((field) => listRuleWords(ingredientId, field));
}

/** Lists the ambiguous names first, so that they take precedence over equal aliases. */
function listEntries(): NameEntry[] {
  const ambiguousEntries = Object.entries(AMBIGUOUS_NAMES).map(([name, ingredientIds]) => ({
    words: splitName(name),
    optionalWords: new Set(ingredientIds.flatMap(listDescriptors)),
    ingredientIds,
    isAmbiguous: true,
  }));
  const ingredientEntries = INGREDIENTS.flatMap(({ id, name, aliases }) => {
    const names = [name, ...aliases, ...(EXTRA_NAMES[id] ?? [])].map(splitName);
    const optionalWords = new Set([...names.flat(), ...listDescriptors(id)]);
    return names.map((words) => ({
      words,
      optionalWords,
      ingredientIds: [id],
      isAmbiguous: false,
    }));
  });
  return [...ambiguousEntries, ...ingredientEntries];
}

/** Builds the index on first use, which keeps it out of start-up. */
function getEntriesByLastWord(): Map<string, NameEntry[]> {
  if (entriesByLastWord === undefined) {
    entriesByLastWord = new Map();
    for (const entry of listEntries()) {
      const lastWord = entry.words.at(-1) ?? '';
      entriesByLastWord.set(lastWord, [...(entriesByLastWord.get(lastWord) ?? []), entry]);
    }
  }
  return entriesByLastWord;
}

/** Whether word is irrelevant to the identity of every ingredient. */
export function isNeutralWord(word: string): boolean {
  return NEUTRAL_DESCRIPTORS.has(word) || CONTAINER_WORDS.has(word) || NOT_LEVEL_WORDS.has(word);
}

/** Counts the words that identify the entry, so that "plain flour" ranks below "cake flour". */
function getSpecificity({ words }: NameEntry): number {
  return words.filter((word) => !isNeutralWord(word)).length;
}

/**
 * Finds the most specific known name whose words all occur in words, in any order, such that
 * every other word is a descriptor of that ingredient. words are stems.
 */
export function matchName(words: readonly string[]): NameMatch | null {
  let bestEntry: NameEntry | null = null;
  for (const lastWord of new Set(words)) {
    for (const entry of getEntriesByLastWord().get(lastWord) ?? []) {
      const isMatch =
        entry.words.every((word) => words.includes(word)) &&
        words.every(
          (word) =>
            entry.words.includes(word) || entry.optionalWords.has(word) || isNeutralWord(word),
        );
      if (isMatch && (bestEntry === null || getSpecificity(entry) > getSpecificity(bestEntry))) {
        bestEntry = entry;
      }
    }
  }
  return bestEntry;
}
