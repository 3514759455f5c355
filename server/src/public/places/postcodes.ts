import type { Coordinate } from "@startklar/api-schema/public";
import { z } from "zod";

import { createRadiusSearch } from "../createRadiusSearch";
import { parseCsvRows } from "../io/operatorFiles";
import { TOWN_RADIUS_METERS } from "./Place";
import { splitWords } from "./searchTerms";

export interface PostcodeArea extends Coordinate {
  postcode: string;
  townName: string;
  /** Tells apart towns of the same name. */
  districtName: string;
}

const ORGANISATION_PATTERNS = [
  /mbH\b|\b(eG|KGaA|GbR|AöR|oHG|Co|Ltd|e\. ?[GKV])\b/,
  /\b[A-Z]{2,}\b/,
  /\b(Landeshauptstadt|Magistrat|Landrat|Deutschland|Gruppe|Stiftung)\b|^Stadt /,
  /(amt|gericht|verwaltung|behörde|ministerium|regierung|direktion|präsidium|kammer|anwaltschaft)(en|n)?\b/i,
  /(kasse|bank|versicherung|verlag|zeitung|rundfunk|agentur|anstalt|verband|vereinigung|stadtwerke)(en|n|s)?\b/i,
  /(klinik|klinikum|krankenhaus|universität|hochschule|zentrum|center|service|gesellschaft|genossenschaft|niederlassung|deutsche)(en|s)?\b/i,
  /(bibliothek|büro|leitstelle|versand|shop|discount|distribution|produktion|express|group)\b/i,
  /^(Kreis|StädteRegion) |^\p{Ll}|[&+]|B\.V\./u,
];
const INDEPENDENT_CITY_PATTERN = /^(?:Kreisfreie Stadt|Stadtkreis) (\p{L}+)/u;
const TOWNS_NAMED_LIKE_ORGANISATIONS = [
  "Freiamt",
  "Freigericht",
  "Hohenkammer",
  "Linsengericht",
  "Mainz-Kastel",
  "Mainz-Kostheim",
];

const degreesSchema = z
  .string()
  .regex(/^-?\d{1,2}([.,]\d+)?$/, "must be decimal degrees")
  .transform((text) => Number(text.replace(",", ".")));

const rowSchema = z.object({
  // A spreadsheet drops the leading zero.
  zipcode: z
    .string()
    .regex(/^\d{4,5}$/, "must be five digits")
    .transform((digits) => digits.padStart(5, "0")),
  place: z.string().min(1, "must not be empty"),
  province_code: z.string().optional(),
  community: z.string().default(""),
  latitude: degreesSchema,
  longitude: degreesSchema,
});
type Row = z.output<typeof rowSchema>;

function hasOrganisationName({ place }: Row): boolean {
  return (
    !TOWNS_NAMED_LIKE_ORGANISATIONS.includes(place) &&
    ORGANISATION_PATTERNS.some((pattern) => pattern.test(place))
  );
}

/** A city that is its own district has no other towns, and its quarters start with its name. */
function isForeignToCity({ community, place }: Row): boolean {
  const cityName = INDEPENDENT_CITY_PATTERN.exec(community)?.[1];
  return (
    cityName !== undefined &&
    splitWords(place)[0] !== cityName &&
    !TOWNS_NAMED_LIKE_ORGANISATIONS.includes(place)
  );
}

/** GeoNames writes "Stuttgart Stuttgart-Mitte" and "Braunfels Braunfels". */
function removeRepeatedTown(placeName: string): string {
  return placeName.replace(/^(\S+) (?=\1(-|$))/, "");
}

/**
 * In the twelve states without provinces, a town has the `province_code` 00 and an organisation
 * none. In the other four, one organisation's name marks all rows of its postcode.
 */
function listTownRows(rows: Row[]): Row[] {
  const organisationPostcodes = new Set(
    rows.filter(hasOrganisationName).map(({ zipcode }) => zipcode),
  );
  return rows.filter(
    (row) =>
      /^0+$/.test(row.province_code ?? "") ||
      (row.province_code !== "" &&
        !organisationPostcodes.has(row.zipcode) &&
        !isForeignToCity(row)),
  );
}

function toPostcodeArea(row: Row): PostcodeArea {
  return {
    postcode: row.zipcode,
    townName: removeRepeatedTown(row.place),
    districtName: row.community,
    lat: row.latitude,
    lon: row.longitude,
  };
}

/** Parses GeoNames' postcodes, without those of organisations. */
export function parsePostcodes(text: string): PostcodeArea[] {
  const rows = parseCsvRows(text, rowSchema);
  const townRows = new Set(listTownRows(rows));
  const townAreas = [...townRows].map(toPostcodeArea);
  const findTownAreas = createRadiusSearch(townAreas);
  // A row that is coded like an organisation still belongs to the nearby town that it names.
  const miscodedAreas = rows
    .filter((row) => !townRows.has(row) && !hasOrganisationName(row))
    .map(toPostcodeArea)
    .flatMap((area) => {
      const town = findTownAreas(area, TOWN_RADIUS_METERS).find(
        ({ townName }) => townName === area.townName,
      );
      return town ? { ...area, districtName: town.districtName } : [];
    });
  return [...townAreas, ...miscodedAreas];
}
