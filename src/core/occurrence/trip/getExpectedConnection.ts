import type { Connection, Leg } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getActiveConnection, getExpectedLegs } from "./tripSelectors";

/** The active connection with each stop's time moved by the known delays, for a map's labels. */
export function getExpectedConnection(
  occurrence: OccurrenceWithPlan,
): Connection {
  // `map` keeps the lengths that the two tuple casts assert.
  const legs = getExpectedLegs(occurrence).map(({ leg, stopTimesMs }) => ({
    ...leg,
    stopTimes: leg.stopTimes.map((stopTime, stopIndex) => ({
      ...stopTime,
      timeMs: stopTimesMs[stopIndex] ?? stopTime.timeMs,
    })) as Leg["stopTimes"],
  })) as Connection["legs"];
  return { ...getActiveConnection(occurrence), legs };
}
