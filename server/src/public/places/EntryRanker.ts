import {
  type Coordinate,
  getLonScale,
  METERS_PER_DEGREE_LAT,
} from "@startklar/api-schema/public";

import type { PlaceEntry } from "./placeEntries";
import { buildTermIndex, findEntriesByTerm, type TermIndex } from "./termIndex";
import { WordMatcher, type WordQuery } from "./WordMatcher";

const RESULT_LIMIT = 10;
const PENALTY_PER_EXTRA_WORD = 0.25;
/** The distance penalty is `weight * ln(1 + distance / scale)`. */
const DISTANCE_WEIGHT = 0.6;
const DISTANCE_SCALE_METERS = 2_000;
const POSTCODE_LENGTH = 5;

/** The values that ranking reads, by entry, in typed arrays: a one-letter query ranks a third of all entries. */
interface EntryColumns {
  lats: Float32Array;
  lons: Float32Array;
  importances: Float32Array;
}

/** Ranks the entries that match some words by exactness, importance and distance. */
export class EntryRanker {
  private readonly matcher: WordMatcher;

  /** A postcode is indexed without its town. */
  static async build(
    entryCount: number,
    getEntry: (entryIndex: number) => PlaceEntry,
  ): Promise<EntryRanker> {
    const columns = {
      lats: new Float32Array(entryCount),
      lons: new Float32Array(entryCount),
      importances: new Float32Array(entryCount),
    };
    const termIndex = await buildTermIndex(entryCount, (entryIndex) => {
      const { kind, name, lat, lon, importance } = getEntry(entryIndex);
      columns.lats[entryIndex] = lat;
      columns.lons[entryIndex] = lon;
      columns.importances[entryIndex] = importance;
      return kind === "postcode" ? name.slice(0, POSTCODE_LENGTH) : name;
    });
    return new EntryRanker(termIndex, columns, getEntry);
  }

  private constructor(
    private readonly termIndex: TermIndex,
    private readonly columns: EntryColumns,
    private readonly getEntry: (entryIndex: number) => PlaceEntry,
  ) {
    this.matcher = new WordMatcher(termIndex);
  }

  hasTerm(word: string): boolean {
    return findEntriesByTerm(this.termIndex, word).length > 0;
  }

  /** The best entries, best first. */
  rankEntries(query: WordQuery, position: Coordinate | null): PlaceEntry[] {
    const { lats, lons, importances } = this.columns;
    const { wordCounts } = this.termIndex;
    const { entryIndexes, penalties } = this.matcher.matchWords(query);
    const requiredCount = query.requiredWords.length;
    const metersPerDegreeLon =
      METERS_PER_DEGREE_LAT * getLonScale(position?.lat ?? 0);
    const best: { entryIndex: number; score: number }[] = [];
    let minScore = -Infinity;
    for (const entryIndex of entryIndexes) {
      const extraWordCount = Math.max(
        0,
        wordCounts[entryIndex] - requiredCount,
      );
      let score =
        importances[entryIndex] -
        penalties[entryIndex] -
        PENALTY_PER_EXTRA_WORD * extraWordCount;
      if (position && score > minScore) {
        const north = (lats[entryIndex] - position.lat) * METERS_PER_DEGREE_LAT;
        const east = (lons[entryIndex] - position.lon) * metersPerDegreeLon;
        const distanceMeters = Math.sqrt(north * north + east * east);
        score -=
          DISTANCE_WEIGHT * Math.log1p(distanceMeters / DISTANCE_SCALE_METERS);
      }
      if (score > minScore) {
        best.push({ entryIndex, score });
        best.sort((first, second) => second.score - first.score);
        best.splice(RESULT_LIMIT);
        minScore = best[RESULT_LIMIT - 1]?.score ?? -Infinity;
      }
    }
    return best.map(({ entryIndex }) => this.getEntry(entryIndex));
  }
}
