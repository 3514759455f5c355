import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type { Step } from "../../../models/Step";
import { MINUTE_MS } from "../../time/units";
import { getOpenSteps, getReadyAtMs } from "./routineSelectors";
import { closeSteps } from "./routineTransitions";

/**
 * The optional steps to skip so that the planned connection is still caught: as few as possible,
 * and the shortest one that suffices. Empty if it is not at risk, or lost either way.
 */
export function findRecoveryPlan(
  occurrence: OccurrenceWithPlan,
  nowMs: number,
): Step[] {
  const { connection, walkToStopMin } = occurrence.plan;
  const lastChanceAtMs = connection.departureAtMs - walkToStopMin * MINUTE_MS;
  const isCaughtWithout = (steps: Step[]) => {
    const stepIds = steps.map(({ id }) => id);
    return (
      getReadyAtMs(closeSteps(occurrence, stepIds, "skipped", nowMs), nowMs) <=
      lastChanceAtMs
    );
  };
  if (occurrence.status !== "waking" || isCaughtWithout([])) {
    return [];
  }
  const candidates = getOpenSteps(occurrence)
    .filter(({ isOptional }) => isOptional)
    .sort((first, second) => first.durationMin - second.durationMin);
  const skippedSteps: Step[] = [];
  while (candidates.length > 0) {
    const lastStep = candidates.find((step) =>
      isCaughtWithout([...skippedSteps, step]),
    );
    if (lastStep) {
      return occurrence.steps.filter(
        (step) => step === lastStep || skippedSteps.includes(step),
      );
    }
    skippedSteps.push(...candidates.splice(-1));
  }
  return [];
}
