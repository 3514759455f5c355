import { createRadiusSearch, type RadiusSearch } from "../createRadiusSearch";
import type { Timetable } from "../timetable/Timetable";
import { EntryRanker } from "./EntryRanker";
import { type Place, type PlaceQuery, TOWN_RADIUS_METERS } from "./Place";
import {
  buildTownEntries,
  type PlaceEntry,
  toPostcodeEntry,
  toStationEntry,
} from "./placeEntries";
import { PlaceSearch } from "./PlaceSearch";
import type { PostcodeArea } from "./postcodes";
import { splitWords } from "./searchTerms";

type StationSource = Pick<Timetable, "stationCount" | "getStation">;

/** Ranked search over stations, towns and postcodes. */
export class PlaceIndex {
  static async build(
    stations: StationSource,
    postcodeAreas: PostcodeArea[],
  ): Promise<PlaceIndex> {
    const areaEntries = [
      ...buildTownEntries(postcodeAreas),
      ...postcodeAreas.map(toPostcodeEntry),
    ];
    const ranker = await EntryRanker.build(
      areaEntries.length + stations.stationCount,
      (entryIndex) =>
        areaEntries[entryIndex] ??
        toStationEntry(stations.getStation(entryIndex - areaEntries.length)),
    );
    return new PlaceIndex(ranker, createRadiusSearch(postcodeAreas));
  }

  private constructor(
    private readonly ranker: EntryRanker,
    private readonly findAreas: RadiusSearch<PostcodeArea>,
  ) {}

  findPlaces(query: PlaceQuery): Place[] {
    return new PlaceSearch(this.ranker, query)
      .findEntries()
      .map((entry) => this.toPlace(entry));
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
