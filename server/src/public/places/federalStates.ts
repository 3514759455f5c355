import type { Coordinate, FederalState } from "@startklar/api-schema/public";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { z } from "zod";

export type FindFederalState = (position: Coordinate) => FederalState | null;

/** In the order of the official municipality key (AGS), from 01 to 16. */
const STATES_BY_KEY_ORDER: FederalState[] = [
  "SH",
  "HH",
  "NI",
  "HB",
  "NW",
  "HE",
  "RP",
  "BW",
  "BY",
  "SL",
  "BE",
  "BB",
  "MV",
  "SN",
  "ST",
  "TH",
];

const degreesSchema = z
  .number()
  .refine(
    (degrees) => Math.abs(degrees) <= 180,
    "must be WGS 84 degrees (EPSG:4326), not projected metres",
  );
const ringsSchema = z
  .array(z.array(z.array(degreesSchema).min(2)).min(4))
  .min(1);
type Rings = z.infer<typeof ringsSchema>;

const stateKeySchema = z.coerce.number().int().min(1).max(16);

const featureSchema = z.object({
  properties: z.union(
    [
      z.object({ AGS: stateKeySchema }).transform(({ AGS }) => AGS),
      z.object({ ags: stateKeySchema }).transform(({ ags }) => ags),
    ],
    'must have the state key "AGS", from 01 to 16',
  ),
  geometry: z.discriminatedUnion("type", [
    z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
    z.object({
      type: z.literal("MultiPolygon"),
      coordinates: z.array(ringsSchema),
    }),
  ]),
});
const collectionSchema = z.object({ features: z.array(featureSchema).min(1) });

/** With a bounding box, turf rejects most points without visiting the rings. */
function toPolygon(rings: Rings) {
  const bbox: [number, number, number, number] = [180, 90, -180, -90];
  for (const [lon, lat] of rings[0]) {
    bbox[0] = Math.min(bbox[0], lon);
    bbox[1] = Math.min(bbox[1], lat);
    bbox[2] = Math.max(bbox[2], lon);
    bbox[3] = Math.max(bbox[3], lat);
  }
  return { type: "Polygon" as const, coordinates: rings, bbox };
}

/** Parses BKG's state boundaries as GeoJSON. Water areas are kept, since piers and ferry stops lie in them. */
export function parseFederalStates(text: string): FindFederalState {
  const result = collectionSchema.safeParse(JSON.parse(text));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new Error(`${path.join(".") || "GeoJSON"}: ${message}`);
  }
  const areas = result.data.features.flatMap(({ properties, geometry }) => {
    const federalState = STATES_BY_KEY_ORDER[properties - 1];
    const polygons =
      geometry.type === "Polygon"
        ? [geometry.coordinates]
        : geometry.coordinates;
    return polygons.map((rings) => ({
      federalState,
      polygon: toPolygon(rings),
    }));
  });
  return ({ lat, lon }) =>
    areas.find(({ polygon }) => booleanPointInPolygon([lon, lat], polygon))
      ?.federalState ?? null;
}
