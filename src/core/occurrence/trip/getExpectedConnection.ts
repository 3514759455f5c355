import type { Connection, Leg } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import {
  type ExpectedLeg,
  getActiveConnection,
  getExpectedLegs,
} from "./tripSelectors";

// `map` keeps the lengths that the two tuple casts assert.

/** The leg's stops, each with its time moved by the known delay. */
export function getExpectedStopTimes({
  leg,
  stopTimesMs,
}: ExpectedLeg): Leg["stopTimes"] {
  return leg.stopTimes.map((stopTime, stopIndex) => ({
    ...stopTime,
    timeMs: stopTimesMs[stopIndex] ?? stopTime.timeMs,
  })) as Leg["stopTimes"];
}

/** The active connection with the expected stop times, for a map's labels. */
export function getExpectedConnection(
  occurrence: OccurrenceWithPlan,
): Connection {
  const legs = getExpectedLegs(occurrence).map((expectedLeg) => ({
    ...expectedLeg.leg,
    stopTimes: getExpectedStopTimes(expectedLeg),
  })) as Connection["legs"];
  return { ...getActiveConnection(occurrence), legs };
}
