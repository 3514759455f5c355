import {
  type Coordinate,
  getDistanceMeters,
} from "@startklar/api-schema/public";

import type { EntryRanker } from "./EntryRanker";
import { type PlaceQuery, TOWN_RADIUS_METERS } from "./Place";
import type { PlaceEntry } from "./placeEntries";
import {
  isNameWord,
  isPostcode,
  isStationWord,
  listQualifiers,
  listTownSplits,
  parseQueryWords,
  type QueryWords,
} from "./queryWords";
import { getFullForm, splitNormalizedWords } from "./searchTerms";
import { listJoinedVariants, listSplitVariants } from "./spellingVariants";

function startsWithWords(name: string, words: string[]): boolean {
  const nameWords = splitNormalizedWords(name)
    .filter((word) => isNameWord(word) || isPostcode(word))
    .map(getFullForm);
  return words.every((word, index) => getFullForm(word) === nameWords[index]);
}

/** Reads one search text in several ways, from the most literal to the loosest. */
export class PlaceSearch {
  private readonly words: QueryWords;
  private readonly position: Coordinate | null;

  constructor(
    private readonly ranker: EntryRanker,
    { text, position }: PlaceQuery,
  ) {
    this.words = parseQueryWords(text);
    this.position = position;
  }

  /** The entries of the first reading that has any. */
  findEntries(): PlaceEntry[] {
    for (const entries of this.tryReadings()) {
      if (entries.length > 0) {
        return entries;
      }
    }
    return [];
  }

  private *tryReadings(): Generator<PlaceEntry[]> {
    const { allWords, requiredWords } = this.words;
    yield this.rankEntries(requiredWords);

    const postcodes = requiredWords.filter(isPostcode);
    const nameWords = [...new Set(requiredWords.filter(isNameWord))];
    const postcodeEntries = this.rankEntries(postcodes);
    // "79098 Freiburg"
    yield this.findAreasNamed([...postcodes, ...nameWords]);
    // "Freiburg Bertoldsbrunnen", "Goethestraße, 79098"
    yield* this.searchWithinTown(nameWords, postcodeEntries[0]);
    if (postcodes.length > 0) {
      yield* this.searchWithinTown([...postcodes, ...nameWords]);
    }
    // "Musik Hochschule"
    for (const joinedWords of listJoinedVariants(nameWords)) {
      yield this.rankEntries(joinedWords);
    }
    // An address without a stop of its name.
    yield postcodeEntries;
    // "12 Goethestraße"
    yield this.rankEntries(nameWords);

    // "U-Bahn Hermannplatz"
    const properWords = nameWords.filter((word) => !isStationWord(word));
    if (properWords.length < nameWords.length) {
      yield this.rankEntries(properWords);
      yield* this.searchWithinTown(properWords);
    }
    yield this.rankEntriesWithTypos(nameWords);
    // "badhonnef"
    const isTerm = (word: string) => this.ranker.hasTerm(word);
    for (const splitWords of listSplitVariants(nameWords, isTerm)) {
      yield this.rankEntries(splitWords);
    }
    // "Frankfurt am Main Hauptwache", where the feed has "Frankfurt a.M."
    const qualifiers = listQualifiers(allWords);
    yield this.rankEntries(
      nameWords.filter((word) => !qualifiers.includes(word)),
    );
  }

  /** The towns and postcodes whose name starts with `words`. */
  private findAreasNamed(
    words: string[],
    position = this.position,
  ): PlaceEntry[] {
    const indexedWords = isPostcode(words[0]) ? [words[0]] : words;
    return this.rankEntries(indexedWords, position).filter(
      ({ kind, name }) => kind !== "stop" && startsWithWords(name, words),
    );
  }

  /** Many feeds leave the town out of a stop's name, while people type it first or last. */
  private *searchWithinTown(
    words: string[],
    position = this.position,
  ): Generator<PlaceEntry[]> {
    for (const { townWords, otherWords } of listTownSplits(words)) {
      const [town] = this.findAreasNamed(townWords, position);
      if (town) {
        yield this.rankEntries(otherWords, town).filter(
          (entry) => getDistanceMeters(entry, town) <= TOWN_RADIUS_METERS,
        );
      }
    }
  }

  private rankEntries(
    requiredWords: string[],
    position = this.position,
  ): PlaceEntry[] {
    const { optionalWords } = this.words;
    return this.ranker.rankEntries({ requiredWords, optionalWords }, position);
  }

  private rankEntriesWithTypos(requiredWords: string[]): PlaceEntry[] {
    const { optionalWords } = this.words;
    return this.ranker.rankEntries(
      { requiredWords, optionalWords, allowsTypos: true },
      this.position,
    );
  }
}
