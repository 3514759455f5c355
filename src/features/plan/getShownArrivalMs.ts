import { getEstimatedArrivalMs } from "../../core/occurrence/trip/tripSelectors";
import type { OccurrenceWithPlan } from "../../models/Occurrence";

/** The actual arrival, else the plan's with what is known of delays and missed connections. */
export function getShownArrivalMs(occurrence: OccurrenceWithPlan): number {
  return occurrence.arrivedAtMs ?? getEstimatedArrivalMs(occurrence);
}
