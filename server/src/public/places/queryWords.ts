/** As in "Bad Homburg vor der Höhe". */
const MAX_TOWN_WORD_COUNT = 5;

interface TownSplit {
  townWords: string[];
  otherWords: string[];
}

export function isPostcode(word: string): boolean {
  return /^\d{5}$/.test(word);
}

export function startsWithWords(words: string[], prefix: string[]): boolean {
  return prefix.every((word, index) => word === words[index]);
}

/** The ways to take a town's name from the start or the end of `words`, the longest name first. */
export function listTownSplits(words: string[]): TownSplit[] {
  const splits: TownSplit[] = [];
  const maxCount = Math.min(words.length - 1, MAX_TOWN_WORD_COUNT);
  for (let count = maxCount; count > 0; count--) {
    splits.push(
      { townWords: words.slice(0, count), otherWords: words.slice(count) },
      { townWords: words.slice(-count), otherWords: words.slice(0, -count) },
    );
  }
  return splits;
}

/** `words` with each pair of neighbours joined in turn, for a compound that was typed apart. */
export function listJoinedVariants(words: string[]): string[][] {
  return words
    .slice(1)
    .map((word, index) => words.toSpliced(index, 2, words[index] + word));
}
