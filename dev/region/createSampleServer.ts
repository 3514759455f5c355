import { createPlaceIndexCache } from "../../server/src/public/places/createPlaceIndexCache";
import { getBerlinDate } from "../../src/core/time/berlinTime";
import {
  createDevPublicServer,
  type DevPublicServer,
  type DevPublicServerOptions,
} from "../servers/createDevPublicServer";
import { loadSampleTimetable } from "./loadSampleTimetable";
import type { SampleFeedVariant } from "./sampleFeed";
import { sampleGeocoder } from "./sampleGeocoder";
import { SAMPLE_TOWN } from "./samplePlaces";

export interface SampleServer extends DevPublicServer {
  /** Activates another release of the feed, which outdates all trip IDs. */
  setTimetableVariant(variant: SampleFeedVariant): Promise<void>;
}

const { name: townName, postcode, federalState, lat, lon } = SAMPLE_TOWN;
const getPlaceIndex = createPlaceIndexCache([
  { townName, postcode, districtName: "Niedersachsen", lat, lon },
]);

/** The real public server on the sample region, whose feed starts at the clock's date. */
export async function createSampleServer(
  options: DevPublicServerOptions,
): Promise<SampleServer> {
  const startDate = getBerlinDate(options.clock.getNowMs());
  let timetable = await loadSampleTimetable(startDate, "regular");
  const devServer = await createDevPublicServer(options, {
    findFederalState: () => federalState,
    geocoder: sampleGeocoder,
    getPlaceIndex,
    getTimetable: () => timetable,
  });
  return {
    ...devServer,
    async setTimetableVariant(variant) {
      timetable = await loadSampleTimetable(startDate, variant);
    },
  };
}
