import {
  type Coordinate,
  getDistanceMeters,
  getLonScale,
  METERS_PER_DEGREE_LAT,
} from "@startklar/api-schema/public";

import { createRadiusSearch, type RadiusSearch } from "../createRadiusSearch";
import type { Timetable } from "../timetable/Timetable";
import type { Place, PlaceQuery } from "./Place";
import {
  buildTownEntries,
  type PlaceEntry,
  toPostcodeEntry,
  toStationEntry,
} from "./placeEntries";
import type { PostcodeArea } from "./postcodes";
import {
  isPostcode,
  listJoinedVariants,
  listTownSplits,
  startsWithWords,
} from "./queryWords";
import { splitNormalizedWords, splitWords } from "./searchTerms";
import { buildTermIndex, type TermIndex } from "./termIndex";
import { WordMatcher } from "./WordMatcher";

const RESULT_LIMIT = 10;
const MAX_QUERY_WORD_COUNT = 10;
const TOWN_RADIUS_METERS = 15_000;
const PENALTY_PER_EXTRA_WORD = 0.25;
/** The distance penalty is `weight * ln(1 + distance / scale)`. */
const DISTANCE_WEIGHT = 0.6;
const DISTANCE_SCALE_METERS = 2_000;

type StationSource = Pick<Timetable, "stationCount" | "getStation">;

/** The values that ranking reads, by entry, in typed arrays: a one-letter query ranks a third of all entries. */
interface EntryColumns {
  lats: Float32Array;
  lons: Float32Array;
  importances: Float32Array;
}

/** Ranked search over stations, towns and postcodes. */
export class PlaceIndex {
  private readonly matcher: WordMatcher;

  static async build(
    stations: StationSource,
    postcodeAreas: PostcodeArea[],
  ): Promise<PlaceIndex> {
    const areaEntries = [
      ...buildTownEntries(postcodeAreas),
      ...postcodeAreas.map(toPostcodeEntry),
    ];
    const getEntry = (entryIndex: number) =>
      areaEntries[entryIndex] ??
      toStationEntry(stations.getStation(entryIndex - areaEntries.length));

    const entryCount = areaEntries.length + stations.stationCount;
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
      return kind === "postcode" ? name.slice(0, 5) : name;
    });
    const findAreas = createRadiusSearch(postcodeAreas);
    return new PlaceIndex(termIndex, columns, getEntry, findAreas);
  }

  private constructor(
    private readonly termIndex: TermIndex,
    private readonly columns: EntryColumns,
    private readonly getEntry: (entryIndex: number) => PlaceEntry,
    private readonly findAreas: RadiusSearch<PostcodeArea>,
  ) {
    this.matcher = new WordMatcher(termIndex);
  }

  findPlaces({ text, position }: PlaceQuery): Place[] {
    const words = splitNormalizedWords(text).slice(0, MAX_QUERY_WORD_COUNT);
    // Neither a house number nor a postcode beside other words is part of a stop's name.
    const nameWords = words.filter((word) => !/^\d/.test(word));
    const postcodes = words.filter(isPostcode);
    const postcodeEntries = this.rankEntries(postcodes, position, false);
    const strategies = [
      () => this.rankEntries(words, position, false),
      () => this.findAreasNamed([...postcodes, ...nameWords], position),
      () => this.findWithinTown(nameWords, postcodeEntries[0] ?? position),
      () => this.findWithinTown([...postcodes, ...nameWords], position),
      ...listJoinedVariants(nameWords).map(
        (joinedWords) => () => this.rankEntries(joinedWords, position, false),
      ),
      () => postcodeEntries,
      () => this.rankEntries(nameWords, position, true),
    ];
    for (const findEntries of strategies) {
      const entries = findEntries();
      if (entries.length > 0) {
        return entries.map((entry) => this.toPlace(entry));
      }
    }
    return [];
  }

  /** The towns and postcodes whose name starts with `words`. A postcode is indexed without its town. */
  private findAreasNamed(
    words: string[],
    position: Coordinate | null,
  ): PlaceEntry[] {
    const indexedWords = isPostcode(words[0]) ? [words[0]] : words;
    return this.rankEntries(indexedWords, position, false).filter(
      ({ kind, name }) =>
        kind !== "stop" && startsWithWords(splitNormalizedWords(name), words),
    );
  }

  /** Many feeds leave the town out of a stop's name, while people type it first or last. */
  private findWithinTown(
    words: string[],
    position: Coordinate | null,
  ): PlaceEntry[] {
    for (const { townWords, otherWords } of listTownSplits(words)) {
      const [town] = this.findAreasNamed(townWords, position);
      const entries = town
        ? this.rankEntries(otherWords, town, false).filter(
            (entry) => getDistanceMeters(entry, town) <= TOWN_RADIUS_METERS,
          )
        : [];
      if (entries.length > 0) {
        return entries;
      }
    }
    return [];
  }

  private rankEntries(
    words: string[],
    position: Coordinate | null,
    allowsTypos: boolean,
  ): PlaceEntry[] {
    if (words.length === 0) {
      return [];
    }
    const { lats, lons, importances } = this.columns;
    const { wordCounts } = this.termIndex;
    const { entryIndexes, penalties } = this.matcher.matchWords(
      words,
      allowsTypos,
    );
    const metersPerDegreeLon =
      METERS_PER_DEGREE_LAT * getLonScale(position?.lat ?? 0);
    const best: { entryIndex: number; score: number }[] = [];
    let minScore = -Infinity;
    for (const entryIndex of entryIndexes) {
      const extraWordCount = Math.max(0, wordCounts[entryIndex] - words.length);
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

  private toPlace({ kind, name, detail, lat, lon }: PlaceEntry): Place {
    const place = { kind, name, detail, lat, lon };
    return kind === "stop"
      ? { ...place, detail: this.getTownHint(place) }
      : place;
  }

  /** The nearest town, unless the stop's name already holds one of the towns around it. */
  private getTownHint(stop: Place): string {
    const areas = this.findAreas(stop, TOWN_RADIUS_METERS);
    const stopWords = splitWords(stop.name);
    const isNamed = areas.some(({ townName }) =>
      stopWords.includes(splitWords(townName)[0]),
    );
    return isNamed ? "" : (areas[0]?.townName ?? "");
  }
}
