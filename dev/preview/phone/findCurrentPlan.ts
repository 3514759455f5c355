import {
  hasPlan,
  isFinished,
} from "../../../src/core/occurrence/occurrenceSelectors";
import type { OccurrenceWithPlan } from "../../../src/models/Occurrence";
import type { Phone } from "./Phone";

/** The running occurrence, or else the next one. */
export function findCurrentPlan({
  runtime,
}: Phone): OccurrenceWithPlan | undefined {
  return runtime.dispatcher
    .getState()
    .occurrences.filter(hasPlan)
    .find((occurrence) => !isFinished(occurrence));
}
