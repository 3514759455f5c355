import type { Coordinate } from "@startklar/api-schema/public";

import { getCentroid } from "../getCentroid";
import type { Station } from "../timetable/Timetable";
import type { Place } from "./Place";
import type { PostcodeArea } from "./postcodes";

export interface PlaceEntry extends Place {
  /** Added to the score of a match. One unit outweighs a fivefold distance. */
  importance: number;
}

const STATION_IMPORTANCE_PER_DECADE = 0.4;
const TOWN_BASE_IMPORTANCE = 2.5;
const TOWN_IMPORTANCE_PER_DECADE = 1.2;

export function toStationEntry(station: Station): PlaceEntry {
  const { name, lat, lon, stopTimeCount } = station;
  const importance =
    STATION_IMPORTANCE_PER_DECADE * Math.log10(1 + stopTimeCount);
  return { kind: "stop", name, detail: "", lat, lon, importance };
}

export function toPostcodeEntry(area: PostcodeArea): PlaceEntry {
  const { postcode, townName, districtName: detail, lat, lon } = area;
  const name = `${postcode} ${townName}`;
  return { kind: "postcode", name, detail, lat, lon, importance: 0 };
}

function getTownCenter(areas: PostcodeArea[]): Coordinate {
  const { lat, lon } = getCentroid(areas);
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

/** One entry per town and district. The number of postcodes stands in for the population. */
export function buildTownEntries(areas: PostcodeArea[]): PlaceEntry[] {
  const areasByTown = new Map<string, PostcodeArea[]>();
  for (const area of areas) {
    const key = `${area.townName}\n${area.districtName}`;
    areasByTown.set(key, [...(areasByTown.get(key) ?? []), area]);
  }
  return [...areasByTown.values()].map((townAreas) => ({
    kind: "town",
    name: townAreas[0].townName,
    detail: townAreas[0].districtName,
    ...getTownCenter(townAreas),
    importance:
      TOWN_BASE_IMPORTANCE +
      TOWN_IMPORTANCE_PER_DECADE * Math.log10(townAreas.length),
  }));
}
