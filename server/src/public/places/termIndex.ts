import { setImmediate } from "node:timers/promises";

import { findLowerBound } from "../findLowerBound";
import {
  getIndexTerms,
  isCompoundHead,
  normalizeWord,
  splitWords,
} from "./searchTerms";

/** The build yields to the event loop after this many entries, so that requests are served meanwhile. */
const ENTRIES_PER_SLICE = 2_000;

/**
 * An inverted index. The entries that hold `terms[i]` are `postings[postingOffsets[i]]` up to
 * `postings[postingOffsets[i + 1]]`. Terms are sorted, so all terms with one prefix have
 * adjacent postings.
 */
export interface TermIndex {
  terms: string[];
  postingOffsets: Uint32Array;
  postings: Uint32Array;
  /** By entry. */
  wordCounts: Uint8ClampedArray;
}

interface IndexedWord {
  fullForm: string;
  isHead: boolean;
  postingLists: number[][];
}

/** Collects the entries of each term. */
class PostingCollector {
  readonly entriesByTerm = new Map<string, number[]>();
  /** Words repeat, so each distinct spelling is normalized and looked up once. */
  private readonly wordsBySpelling = new Map<string, IndexedWord>();

  addEntry(entryIndex: number, spellings: string[]): void {
    let previousForm = "";
    for (const spelling of spellings) {
      const { fullForm, isHead, postingLists } = this.getWord(spelling);
      for (const entries of postingLists) {
        entries.push(entryIndex);
      }
      if (isHead && previousForm) {
        this.getEntries(previousForm + fullForm).push(entryIndex);
      }
      previousForm = fullForm;
    }
  }

  private getEntries(term: string): number[] {
    let entries = this.entriesByTerm.get(term);
    if (!entries) {
      entries = [];
      this.entriesByTerm.set(term, entries);
    }
    return entries;
  }

  private getWord(spelling: string): IndexedWord {
    let word = this.wordsBySpelling.get(spelling);
    if (!word) {
      const terms = getIndexTerms(normalizeWord(spelling));
      word = {
        fullForm: terms[0],
        isHead: isCompoundHead(terms[0]),
        postingLists: terms.map((term) => this.getEntries(term)),
      };
      this.wordsBySpelling.set(spelling, word);
    }
    return word;
  }
}

function packPostings(entriesByTerm: Map<string, number[]>) {
  const terms = [...entriesByTerm.keys()].sort();
  const postingLists = terms.map((term) => entriesByTerm.get(term)!);
  const postingOffsets = new Uint32Array(terms.length + 1);
  postingLists.forEach((entries, termIndex) => {
    postingOffsets[termIndex + 1] = postingOffsets[termIndex] + entries.length;
  });
  const postings = new Uint32Array(postingOffsets[terms.length]);
  postingLists.forEach((entries, termIndex) => {
    postings.set(entries, postingOffsets[termIndex]);
  });
  return { terms, postingOffsets, postings };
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
  return { ...packPostings(collector.entriesByTerm), wordCounts };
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

export function findEntriesByTerm(index: TermIndex, term: string): Uint32Array {
  return slicePostings(index, term, `${term}\u0000`);
}

export function findEntriesByPrefix(
  index: TermIndex,
  prefix: string,
): Uint32Array {
  return slicePostings(index, prefix, `${prefix}\uffff`);
}
