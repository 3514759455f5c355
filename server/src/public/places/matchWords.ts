import { expandAbbreviation, listTypoVariants } from "./searchTerms";
import {
  findEntriesByPrefix,
  findEntriesByTerm,
  type TermIndex,
} from "./termIndex";

const MIN_TYPO_WORD_LENGTH = 4;
const PENALTIES = { exact: 0, prefix: 0.75, typo: 3, typoInPrefix: 4 };

export interface WordMatches {
  /** The entries that match every word. */
  entryIndexes: Uint32Array;
  /** By entry: the sum of the words' penalties for an inexact match. */
  penalties: Float32Array;
}

interface PostingList {
  entries: Uint32Array;
  penalty: number;
}

/** In ascending order of penalty. */
function listPostings(
  index: TermIndex,
  word: string,
  allowsTypo: boolean,
): PostingList[] {
  const fullForm = expandAbbreviation(word);
  const lists = [
    { entries: findEntriesByTerm(index, fullForm), penalty: PENALTIES.exact },
    { entries: findEntriesByPrefix(index, word), penalty: PENALTIES.prefix },
  ];
  if (!allowsTypo || word.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word)) {
    return lists;
  }
  const variants = listTypoVariants(fullForm)
    .map((term) => ({ term, entries: findEntriesByPrefix(index, term) }))
    .filter(({ entries }) => entries.length > 0);
  return [
    ...lists,
    ...variants.map(({ term }) => ({
      entries: findEntriesByTerm(index, term),
      penalty: PENALTIES.typo,
    })),
    ...variants.map(({ entries }) => ({
      entries,
      penalty: PENALTIES.typoInPrefix,
    })),
  ];
}

/** Finds the entries in which each of the normalized `words` is a term or the start of one. */
export function matchWords(
  index: TermIndex,
  words: string[],
  allowsTypos: boolean,
): WordMatches {
  const entryCount = index.wordCounts.length;
  const matchedWordCounts = new Uint8Array(entryCount);
  const penalties = new Float32Array(entryCount);
  const entryIndexes = new Uint32Array(entryCount);
  let matchCount = 0;
  for (const [wordIndex, word] of words.entries()) {
    const isLastWord = wordIndex === words.length - 1;
    for (const { entries, penalty } of listPostings(index, word, allowsTypos)) {
      for (let offset = 0; offset < entries.length; offset++) {
        const entryIndex = entries[offset];
        // True once per word, and only if the entry matched all earlier words.
        if (matchedWordCounts[entryIndex] === wordIndex) {
          matchedWordCounts[entryIndex]++;
          penalties[entryIndex] += penalty;
          if (isLastWord) {
            entryIndexes[matchCount++] = entryIndex;
          }
        }
      }
    }
  }
  return { entryIndexes: entryIndexes.subarray(0, matchCount), penalties };
}
