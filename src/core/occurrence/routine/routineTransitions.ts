import type {
  OccurrenceWithPlan,
  StepResult,
} from "../../../models/Occurrence";
import { dismissWakeAlarms } from "../alarms/alarmTransitions";
import { isAtOrigin } from "../occurrenceSelectors";
import { getOpenSteps } from "./routineSelectors";

export function startRoutine(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): OccurrenceWithPlan {
  return isAtOrigin(occurrence) && occurrence.routineStartedAtMs === null
    ? { ...dismissWakeAlarms(occurrence, atMs), routineStartedAtMs: atMs }
    : occurrence;
}

/** The latest dismissal of a ringing wake alarm. One that never rang is dismissed no later than `wakeAtMs`. */
function getGotUpAtMs({ alarms, plan }: OccurrenceWithPlan): number | null {
  const dismissedAtMs =
    alarms.wakeRepeat.dismissedAtMs ?? alarms.wake.dismissedAtMs;
  return dismissedAtMs !== null && dismissedAtMs > plan.wakeAtMs
    ? dismissedAtMs
    : null;
}

/** Only an optional step can be skipped. */
export function closeSteps(
  occurrence: OccurrenceWithPlan,
  stepIds: string[],
  outcome: StepResult["outcome"],
  atMs: number,
): OccurrenceWithPlan {
  const results = getOpenSteps(occurrence)
    .filter(
      ({ id, isOptional }) =>
        stepIds.includes(id) && (outcome === "completed" || isOptional),
    )
    .map(({ id }) => ({ stepId: id, outcome, atMs }));
  if (!isAtOrigin(occurrence) || results.length === 0) {
    return occurrence;
  }
  const startAtMs =
    outcome === "completed" ? (getGotUpAtMs(occurrence) ?? atMs) : atMs;
  return {
    ...startRoutine(occurrence, startAtMs),
    stepResults: [...occurrence.stepResults, ...results],
  };
}

export function reopenStep(
  occurrence: OccurrenceWithPlan,
  stepId: string,
): OccurrenceWithPlan {
  const stepResults = occurrence.stepResults.filter(
    (result) => result.stepId !== stepId,
  );
  return isAtOrigin(occurrence) &&
    stepResults.length < occurrence.stepResults.length
    ? { ...occurrence, stepResults }
    : occurrence;
}
