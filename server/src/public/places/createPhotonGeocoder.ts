import { z } from "zod";

import { readResponseBody } from "../io/readResponseBody";
import type { Geocoder, Place, PlaceQuery } from "./Place";

const RESULT_LIMIT = 10;
const TIMEOUT_MS = 1_500;
const MAX_RESPONSE_BYTES = 1024 * 1024;
/** minLon,minLat,maxLon,maxLat */
const GERMANY_BOUNDING_BOX = "5.8,47.2,15.1,55.1";
const SCHOOL_VALUES = ["school", "college", "university", "kindergarten"];
const TOWN_VALUES = ["city", "town", "village", "hamlet", "suburb"];
/**
 * The timetable's own stops are the ones that can be planned with. Photon 1.0
 * deprecates `osm_tag` in favour of `exclude`, which older servers do not have.
 */
const EXCLUDED_OSM_TAGS = ["!highway:bus_stop", "!railway", "!boundary"];

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
  properties: z
    .object({
      name: z.string(),
      street: z.string(),
      housenumber: z.string(),
      postcode: z.string(),
      city: z.string(),
      county: z.string(),
      state: z.string(),
      osm_key: z.string(),
      osm_value: z.string(),
    })
    .partial(),
});
type Feature = z.infer<typeof featureSchema>;

const responseSchema = z.object({ features: z.array(featureSchema) });

function getKind(properties: Feature["properties"]): Place["kind"] {
  const { name, osm_key: key, osm_value: value = "" } = properties;
  if (!name) {
    return "address";
  }
  if (SCHOOL_VALUES.includes(value)) {
    return "school";
  }
  if (key === "place" && value === "postcode") {
    return "postcode";
  }
  if (key === "place" && TOWN_VALUES.includes(value)) {
    return "town";
  }
  return key === "highway" ? "street" : "poi";
}

function joinParts(separator: string, ...parts: (string | undefined)[]) {
  return parts.filter(Boolean).join(separator);
}

function toPlace({ geometry, properties }: Feature): Place {
  const { name, street, housenumber, postcode, city, county, state } =
    properties;
  const [lon, lat] = geometry.coordinates;
  const kind = getKind(properties);
  // Named as the place index names them, so that `mergePlaces` lists them once.
  if (kind === "town" || kind === "postcode") {
    const fullName = joinParts(" ", name, kind === "postcode" ? city : "");
    return {
      kind,
      name: fullName,
      detail: county ?? city ?? state ?? "",
      lat,
      lon,
    };
  }
  // A house in a village without street names is addressed by the village.
  const address = joinParts(" ", street ?? (housenumber && city), housenumber);
  const town = joinParts(" ", postcode, city);
  return {
    kind,
    name: name || address,
    detail: name ? joinParts(", ", address, town) : town,
    lat,
    lon,
  };
}

/** Turns "Hauptstr.12" into "Hauptstr. 12", and leaves "B27" and Mannheim's block "N7" alone. */
function separateHouseNumber(text: string): string {
  return text.replace(/(\p{L}{3}\.?)(\d)/gu, "$1 $2");
}

function buildSearchUrl(baseUrl: string, { text, position }: PlaceQuery): URL {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/$/, "")}/api`;
  url.searchParams.set("q", separateHouseNumber(text));
  url.searchParams.set("limit", String(RESULT_LIMIT));
  url.searchParams.set("lang", "de");
  url.searchParams.set("bbox", GERMANY_BOUNDING_BOX);
  for (const tag of EXCLUDED_OSM_TAGS) {
    url.searchParams.append("osm_tag", tag);
  }
  if (position) {
    url.searchParams.set("lat", String(position.lat));
    url.searchParams.set("lon", String(position.lon));
  }
  return url;
}

/** Drops the parser's error, whose message can quote the response and with it the search text. */
function parseFeatures(body: Buffer): Feature[] {
  try {
    return responseSchema.parse(JSON.parse(body.toString())).features;
  } catch {
    throw new Error("Photon's response is not a GeoJSON feature collection");
  }
}

/** Searches through the `/api` endpoint of the Photon server at `baseUrl`. */
export function createPhotonGeocoder(baseUrl: string): Geocoder {
  return {
    async findPlaces(query) {
      const response = await fetch(buildSearchUrl(baseUrl, query), {
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = await readResponseBody(response, MAX_RESPONSE_BYTES);
      return parseFeatures(body)
        .map(toPlace)
        .filter((place) => place.name !== "");
    },
  };
}
