import type { Geocoder, Place } from "../../server/src/public/places/Place";
import { splitNormalizedWords } from "../../server/src/public/places/searchTerms";
import { SAMPLE_PLACES, SAMPLE_STREETS, SAMPLE_TOWN } from "./samplePlaces";

const TOWN_LINE = `${SAMPLE_TOWN.postcode} ${SAMPLE_TOWN.name}`;

const PLACES: Place[] = [
  ...Object.values(SAMPLE_PLACES).map(({ address, ...place }) => ({
    ...place,
    detail: place.kind === "address" ? TOWN_LINE : `${address}, ${TOWN_LINE}`,
  })),
  ...SAMPLE_STREETS.map(({ name, path: [start, end] }) => ({
    kind: "street" as const,
    name,
    detail: TOWN_LINE,
    lat: (start.lat + end.lat) / 2,
    lon: (start.lon + end.lon) / 2,
  })),
];

function hasWord(text: string, queryWord: string): boolean {
  return splitNormalizedWords(text).some((word) => word.startsWith(queryWord));
}

/** Stands in for Photon: every word must start a word of the place, and one a word of its name. */
export const sampleGeocoder: Geocoder = {
  async findPlaces({ text }) {
    const queryWords = splitNormalizedWords(text);
    return PLACES.filter(
      ({ name, detail }) =>
        queryWords.some((word) => hasWord(name, word)) &&
        queryWords.every((word) => hasWord(`${name} ${detail}`, word)),
    );
  },
};
