import { MAX_TITLE_LENGTH } from "@startklar/api-schema/account";
import {
  coordinateSchema,
  type PlaceSearchResult,
} from "@startklar/api-schema/public";
import type { TFunction } from "i18next";
import { z } from "zod";

import { restrictHolidayRegion } from "../../core/holidays/holidayRegion";
import {
  type Place,
  type PlaceKind,
  placeKindSchema,
  placeSchema,
} from "../../models/Place";

/** A place's name is the default title of its appointments. */
export const MAX_PLACE_NAME_LENGTH = MAX_TITLE_LENGTH;

const locationSchema = coordinateSchema.extend({
  /** Empty for a pin or a fix, until the nearest landmark is known. */
  address: z.string(),
  /** Too vague for walk times and for detecting the departure. */
  isApproximate: z.boolean(),
});
export type PlaceLocation = z.infer<typeof locationSchema>;

/** The messages are translation keys. */
export const placeFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, "placeEditor.nameRequired")
      .max(MAX_PLACE_NAME_LENGTH),
    kind: placeKindSchema,
    location: locationSchema.nullable().pipe(locationSchema),
    region: placeSchema.pick({
      federalState: true,
      municipalHolidays: true,
      schoolGroup: true,
    }),
  })
  .refine(
    ({ kind, region }) => kind !== "home" || region.federalState !== null,
    {
      path: ["region"],
      error: "placeEditor.federalStateRequired",
    },
  )
  .transform(
    ({
      name,
      kind,
      location: { lat, lon, address },
      region,
    }): Omit<Place, "id"> => ({
      name,
      kind,
      lat,
      lon,
      address,
      ...restrictHolidayRegion(
        kind === "home" ? region : { ...region, federalState: null },
      ),
    }),
  );

export type PlaceFormValues = z.input<typeof placeFormSchema>;

export function toPlaceFormValues(place: Place): PlaceFormValues {
  const {
    name,
    kind,
    lat,
    lon,
    address,
    federalState,
    municipalHolidays,
    schoolGroup,
  } = place;
  return {
    name,
    kind,
    location: { lat, lon, address, isApproximate: false },
    region: { federalState, municipalHolidays, schoolGroup },
  };
}

export function buildEmptyPlaceFormValues(kind: PlaceKind): PlaceFormValues {
  return {
    name: "",
    kind,
    location: null,
    region: {
      federalState: null,
      municipalHolidays: [],
      schoolGroup: "general",
    },
  };
}

export function toPlaceLocation({
  kind,
  name,
  detail,
  lat,
  lon,
}: PlaceSearchResult): PlaceLocation {
  return {
    lat,
    lon,
    address: [name, detail].filter(Boolean).join(", "),
    isApproximate: !["address", "school", "poi"].includes(kind),
  };
}

/** The name of the kind while no saved place has it, else the name of the search result. */
export function proposePlaceName(
  t: TFunction,
  kind: PlaceKind,
  resultName: string,
  places: Place[],
): string {
  const kindName = t(`placeKind.${kind}`);
  const isKindNameUsable =
    kind !== "other" && places.every(({ name }) => name !== kindName);
  return isKindNameUsable
    ? kindName
    : resultName.slice(0, MAX_PLACE_NAME_LENGTH);
}
