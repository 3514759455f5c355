const ALPHABET = "abcdefghijklmnopqrstuvwxyz";
const MIN_PART_LENGTH = 3;

/** The words that one deleted, swapped, replaced or inserted letter leads to. */
export function listTypoVariants(word: string): string[] {
  const variants = new Set<string>();
  for (let index = 0; index < word.length; index++) {
    const start = word.slice(0, index);
    const end = word.slice(index + 1);
    variants.add(start + end);
    variants.add(start + end.slice(0, 1) + word[index] + end.slice(1));
    for (const letter of ALPHABET) {
      variants.add(start + letter + end);
      variants.add(start + letter + word[index] + end);
    }
  }
  return [...variants];
}

/** `words` with each pair of neighbours joined in turn, for a compound that was typed apart. */
export function listJoinedVariants(words: string[]): string[][] {
  return words
    .slice(1)
    .map((word, index) => words.toSpliced(index, 2, words[index] + word));
}

/** `words` with one of them cut in two after a known term, for a space that was left out. */
export function listSplitVariants(
  words: string[],
  isTerm: (word: string) => boolean,
): string[][] {
  return words.flatMap((word, index) => {
    const variants: string[][] = [];
    for (
      let cut = word.length - MIN_PART_LENGTH;
      cut >= MIN_PART_LENGTH;
      cut--
    ) {
      const start = word.slice(0, cut);
      if (isTerm(start)) {
        variants.push(words.toSpliced(index, 1, start, word.slice(cut)));
      }
    }
    return variants;
  });
}
