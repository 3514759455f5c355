import { isNumber } from "./queryWords";
import { getFullForm } from "./searchTerms";
import { listTypoVariants } from "./spellingVariants";
import {
  findEntriesByPrefix,
  findEntriesByTerm,
  hasPrefix,
  type TermIndex,
} from "./termIndex";

const MIN_TYPO_WORD_LENGTH = 4;
const PENALTIES = { exact: 0, prefix: 0.75, typo: 3, typoInPrefix: 4 };
const OPTIONAL_WORD_BONUSES = { number: 0.75, other: 0.3 };

/** All words are normalized. */
export interface WordQuery {
  /** Each must be a term of the entry, or the start of one. */
  requiredWords: string[];
  /** Each that is a term of the entry lowers its penalty. */
  optionalWords: string[];
  allowsTypos?: boolean;
}

interface WordMatches {
  /** The entries that match every required word. */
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
  const fullForm = getFullForm(word);
  const lists = [
    { entries: findEntriesByTerm(index, fullForm), penalty: PENALTIES.exact },
    { entries: findEntriesByPrefix(index, word), penalty: PENALTIES.prefix },
  ];
  if (!allowsTypo || word.length < MIN_TYPO_WORD_LENGTH || isNumber(word)) {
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

function hasEntries(postings: PostingList[]): boolean {
  return postings.some(({ entries }) => entries.length > 0);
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

  /** The result is valid until the next call. */
  matchWords({
    requiredWords,
    optionalWords,
    allowsTypos = false,
  }: WordQuery): WordMatches {
    const { index, matchedWordCounts, penalties, entryIndexes } = this;
    const wordPostings = [...new Set(requiredWords)].map((word) =>
      listPostings(index, word, allowsTypos),
    );
    let matchCount = 0;
    if (wordPostings.length > 0 && wordPostings.every(hasEntries)) {
      matchedWordCounts.fill(0);
      penalties.fill(0);
      for (const [wordIndex, postings] of wordPostings.entries()) {
        matchCount = this.narrowMatches(postings, wordIndex);
        if (matchCount === 0) {
          break;
        }
      }
      new Set(optionalWords).forEach((word) => this.applyBonus(word));
    }
    return { entryIndexes: entryIndexes.subarray(0, matchCount), penalties };
  }

  /** Keeps the matches of the earlier words that are in `postings` too, and returns their number. */
  private narrowMatches(postings: PostingList[], wordIndex: number): number {
    const { matchedWordCounts, penalties, entryIndexes } = this;
    let matchCount = 0;
    for (const { entries, penalty } of postings) {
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
    return matchCount;
  }

  private applyBonus(word: string): void {
    const entries = findEntriesByTerm(this.index, word);
    const bonus = OPTIONAL_WORD_BONUSES[isNumber(word) ? "number" : "other"];
    for (let offset = 0; offset < entries.length; offset++) {
      // A name that has the word twice is listed twice.
      if (entries[offset] !== entries[offset - 1]) {
        this.penalties[entries[offset]] -= bonus;
      }
    }
  }
}
