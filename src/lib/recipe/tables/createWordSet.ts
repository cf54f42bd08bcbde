/** Creates a set from space-separated lists of lower-case words. */
export function createWordSet(...wordLists: string[]): ReadonlySet<string> {
  return new Set(wordLists.join(' ').split(' '));
}
