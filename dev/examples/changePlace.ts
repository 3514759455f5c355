import type { Runtime } from "../../src/core/state/createRuntime";
import type { Place } from "../../src/models/Place";
import { SAMPLE_PLACES, type SamplePlace } from "../region/samplePlaces";

export const LONG_PLACE_FIELDS = {
  name: "Annette-von-Droste-Hülshoff-Gesamtschule (Außenstelle)",
  address: "Bürgermeister-Friedrich-Wilhelm-Straße 128a, 29399 Erlenbrück",
};

/** Saves a copy of a saved place. With an `id` among `changes`, the copy is a further place. */
export async function changePlace(
  { dispatcher }: Runtime,
  placeId: string,
  changes: Partial<Place>,
): Promise<void> {
  const place = dispatcher.getState().places.find(({ id }) => id === placeId);
  if (!place) {
    throw new Error(`No saved place has placeId=${placeId}`);
  }
  await dispatcher.dispatch({
    type: "placeSaved",
    place: { ...place, ...changes },
  });
}

export function movePlace(
  runtime: Runtime,
  placeId: string,
  { lat, lon, address }: SamplePlace,
): Promise<void> {
  return changePlace(runtime, placeId, { lat, lon, address });
}

/** Needs the saved Home. */
export function saveSecondHome(runtime: Runtime): Promise<void> {
  const { lat, lon, address } = SAMPLE_PLACES.secondHome;
  return changePlace(runtime, "home", {
    id: "secondHome",
    name: "Papa",
    lat,
    lon,
    address,
  });
}
