import { setImmediate } from "node:timers/promises";

import { findLowerBound } from "../findLowerBound";
import { getGroup, groupIndexes } from "../timetable/collections/groupIndexes";
import {
  getFullForm,
  getIndexTerms,
  isCompoundHead,
  normalizeWord,
  splitWords,
} from "./searchTerms";

/** The build yields to the event loop after this many entries, so that requests are served meanwhile. */
const ENTRIES_PER_SLICE = 500;
const CHAR_CODE_COUNT = 0x10000;

/**
 * An inverted index. The entries that hold `terms[i]` are `postings[postingOffsets[i]]` up to
 * `postings[postingOffsets[i + 1]]`. Terms are sorted, so all terms with one prefix have
 * adjacent postings.
 */
export interface TermIndex {
  terms: string[];
  postingOffsets: Int32Array;
  postings: Int32Array;
  /** By entry. */
  wordCounts: Uint8ClampedArray;
}

interface IndexedWord {
  fullForm: string;
  isHead: boolean;
  termIds: number[];
}

/** Collects the pairs of term and entry in two flat lists: an array per term would burden the garbage collector. */
class PostingCollector {
  /** In order of first use; a term's ID is its index. */
  readonly terms: string[] = [];
  readonly postingTermIds: number[] = [];
  readonly postingEntries: number[] = [];
  private readonly idsByTerm = new Map<string, number>();
  /** Words repeat, so each distinct spelling is normalized and looked up once. */
  private readonly wordsBySpelling = new Map<string, IndexedWord>();

  addEntry(entryIndex: number, spellings: string[]): void {
    let previousForm = "";
    for (const spelling of spellings) {
      const { fullForm, isHead, termIds } = this.getWord(spelling);
      for (const termId of termIds) {
        this.addPosting(termId, entryIndex);
      }
      if (isHead && previousForm) {
        this.addPosting(
          this.getTermId(getFullForm(previousForm + fullForm)),
          entryIndex,
        );
      }
      previousForm = fullForm;
    }
  }

  private addPosting(termId: number, entryIndex: number): void {
    this.postingTermIds.push(termId);
    this.postingEntries.push(entryIndex);
  }

  private getTermId(term: string): number {
    let termId = this.idsByTerm.get(term);
    if (termId === undefined) {
      termId = this.terms.push(term) - 1;
      this.idsByTerm.set(term, termId);
    }
    return termId;
  }

  private getWord(spelling: string): IndexedWord {
    let word = this.wordsBySpelling.get(spelling);
    if (!word) {
      const terms = getIndexTerms(normalizeWord(spelling));
      word = {
        fullForm: terms[0],
        isHead: isCompoundHead(terms[0]),
        termIds: terms.map((term) => this.getTermId(term)),
      };
      this.wordsBySpelling.set(spelling, word);
    }
    return word;
  }
}

/** Sorts the terms of one first character at a time, and yields in between. */
async function sortTermIds(terms: string[]): Promise<number[]> {
  const { offsets, members } = groupIndexes(
    terms.map((term) => term.charCodeAt(0)),
    CHAR_CODE_COUNT,
  );
  for (let charCode = 0; charCode < CHAR_CODE_COUNT; charCode++) {
    if (offsets[charCode + 1] - offsets[charCode] > 1) {
      getGroup({ offsets, members }, charCode).sort((first, second) =>
        terms[first] < terms[second] ? -1 : 1,
      );
      await setImmediate();
    }
  }
  return Array.from(members);
}

async function packPostings(collector: PostingCollector) {
  const { terms, postingTermIds, postingEntries } = collector;
  const sortedTermIds = await sortTermIds(terms);
  const ranks = new Int32Array(terms.length);
  sortedTermIds.forEach((termId, rank) => {
    ranks[termId] = rank;
  });
  const postingRanks = postingTermIds.map((termId) => ranks[termId]);
  await setImmediate();
  const { offsets, members } = groupIndexes(postingRanks, terms.length);
  await setImmediate();
  return {
    terms: sortedTermIds.map((termId) => terms[termId]),
    postingOffsets: offsets,
    postings: members.map((posting) => postingEntries[posting]),
  };
}

export async function buildTermIndex(
  entryCount: number,
  getEntryText: (entryIndex: number) => string,
): Promise<TermIndex> {
  const collector = new PostingCollector();
  const wordCounts = new Uint8ClampedArray(entryCount);
  for (let entryIndex = 0; entryIndex < entryCount; entryIndex++) {
    const spellings = splitWords(getEntryText(entryIndex));
    wordCounts[entryIndex] = spellings.length;
    collector.addEntry(entryIndex, spellings);
    if ((entryIndex + 1) % ENTRIES_PER_SLICE === 0) {
      await setImmediate();
    }
  }
  return { ...(await packPostings(collector)), wordCounts };
}

function slicePostings(index: TermIndex, firstTerm: string, endTerm: string) {
  const { terms, postingOffsets, postings } = index;
  return postings.subarray(
    postingOffsets[findLowerBound(terms, firstTerm)],
    postingOffsets[findLowerBound(terms, endTerm)],
  );
}

export function hasPrefix({ terms }: TermIndex, prefix: string): boolean {
  return terms[findLowerBound(terms, prefix)]?.startsWith(prefix) ?? false;
}

export function findEntriesByTerm(index: TermIndex, term: string): Int32Array {
  return slicePostings(index, term, `${term}\u0000`);
}

export function findEntriesByPrefix(
  index: TermIndex,
  prefix: string,
): Int32Array {
  return slicePostings(index, prefix, `${prefix}\uffff`);
}
