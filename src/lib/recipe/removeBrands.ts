import { BRAND_NAMES } from './tables/brandNames';
import { listStems, tokenize } from './tokenize';

let brandsByFirstWord: Map<string | undefined, string[]> | undefined;

function findBrand(firstWord: string): string[] | undefined {
  brandsByFirstWord ??= new Map(
    BRAND_NAMES.map((name) => listStems(tokenize(name))).map((words) => [words[0], words]),
  );
  return brandsByFirstWord.get(firstWord);
}

/** Removes known brand names from words, which are stems. */
export function removeBrands(words: readonly string[]): string[] {
  let brandEndIndex = 0;
  return words.filter((word, index) => {
    const brand = findBrand(word);
    if (brand?.every((brandWord, offset) => words[index + offset] === brandWord)) {
      brandEndIndex = index + brand.length;
    }
    return index >= brandEndIndex;
  });
}
