import { expandAbbreviation, listTypoVariants } from "./searchTerms";
import {
  findEntriesByPrefix,
  findEntriesByTerm,
  hasPrefix,
  type TermIndex,
} from "./termIndex";

const MIN_TYPO_WORD_LENGTH = 4;
const PENALTIES = { exact: 0, prefix: 0.75, typo: 3, typoInPrefix: 4 };

interface WordMatches {
  /** The entries that match every word. */
  entryIndexes: Uint32Array;
  /** By entry: the sum of the words' penalties for an inexact match. */
  penalties: Float32Array;
}

interface PostingList {
  entries: Int32Array;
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
  const variants = listTypoVariants(fullForm).filter((variant) =>
    hasPrefix(index, variant),
  );
  return [
    ...lists,
    ...variants.map((variant) => ({
      entries: findEntriesByTerm(index, variant),
      penalty: PENALTIES.typo,
    })),
    ...variants.map((variant) => ({
      entries: findEntriesByPrefix(index, variant),
      penalty: PENALTIES.typoInPrefix,
    })),
  ];
}

/** Reuses its arrays, since allocating megabytes per query triggers full garbage collections. */
export class WordMatcher {
  private readonly matchedWordCounts: Uint8Array;
  private readonly penalties: Float32Array;
  private readonly entryIndexes: Uint32Array;

  constructor(private readonly index: TermIndex) {
    const entryCount = index.wordCounts.length;
    this.matchedWordCounts = new Uint8Array(entryCount);
    this.penalties = new Float32Array(entryCount);
    this.entryIndexes = new Uint32Array(entryCount);
  }

  /**
   * Finds the entries in which each of the normalized `words` is a term or the start of one.
   * The result is valid until the next call.
   */
  matchWords(words: string[], allowsTypos: boolean): WordMatches {
    const { index, matchedWordCounts, penalties, entryIndexes } = this;
    matchedWordCounts.fill(0);
    penalties.fill(0);
    let matchCount = 0;
    for (const [wordIndex, word] of words.entries()) {
      matchCount = 0;
      for (const { entries, penalty } of listPostings(
        index,
        word,
        allowsTypos,
      )) {
        for (let offset = 0; offset < entries.length; offset++) {
          const entryIndex = entries[offset];
          // True once per word, and only if the entry matched all earlier words.
          if (matchedWordCounts[entryIndex] === wordIndex) {
            matchedWordCounts[entryIndex]++;
            penalties[entryIndex] += penalty;
            entryIndexes[matchCount++] = entryIndex;
          }
        }
      }
      if (matchCount === 0) {
        break;
      }
    }
    return { entryIndexes: entryIndexes.subarray(0, matchCount), penalties };
  }
}
