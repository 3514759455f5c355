import type { Coordinate } from "@startklar/api-schema/public";
import { z } from "zod";

import { parseCsvRows } from "../io/operatorFiles";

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
];
const TOWNS_NAMED_LIKE_INSTITUTIONS = [
  "Freiamt",
  "Freigericht",
  "Hohenkammer",
  "Linsengericht",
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
    !TOWNS_NAMED_LIKE_INSTITUTIONS.includes(place) &&
    ORGANISATION_PATTERNS.some((pattern) => pattern.test(place))
  );
}

/**
 * Parses GeoNames' postcodes, without those of large recipients. In the twelve states without
 * provinces, a town has the `province_code` 00 and an organisation none. In the other four, one
 * organisation's name marks all rows of its postcode.
 */
export function parsePostcodes(text: string): PostcodeArea[] {
  const rows = parseCsvRows(text, rowSchema);
  const recipientPostcodes = new Set(
    rows.filter(hasOrganisationName).map(({ zipcode }) => zipcode),
  );
  return rows
    .filter(
      ({ province_code: provinceCode, zipcode }) =>
        /^0+$/.test(provinceCode ?? "") ||
        (provinceCode !== "" && !recipientPostcodes.has(zipcode)),
    )
    .map((row) => ({
      postcode: row.zipcode,
      townName: row.place,
      districtName: row.community,
      lat: row.latitude,
      lon: row.longitude,
    }));
}
