import type {
  Occurrence,
  OccurrenceWithPlan,
} from "../../../models/Occurrence";
import type { Step } from "../../../models/Step";
import { sumStepDurationsMin } from "../../planning/planFormulas";
import { MINUTE_MS, SECOND_MS } from "../../time/units";

/** Steps that are ticked off closer together than this form one batch. */
const BATCH_INTERVAL_MS = 20 * SECOND_MS;

export function getOpenSteps({ steps, stepResults }: Occurrence): Step[] {
  return steps.filter(
    ({ id }) => !stepResults.some(({ stepId }) => stepId === id),
  );
}

export function getCurrentStep(occurrence: Occurrence): Step | null {
  return getOpenSteps(occurrence)[0] ?? null;
}

/** Null while no step has been started. Skipping a later step does not restart the current one. */
function getCurrentStepStartAtMs(occurrence: Occurrence): number | null {
  const { routineStartedAtMs, stepResults, steps } = occurrence;
  const currentStep = getCurrentStep(occurrence);
  const currentIndex = steps.findIndex((step) => step === currentStep);
  const laterStepIds = steps.slice(currentIndex + 1).map(({ id }) => id);
  const boundaries = stepResults.filter(
    ({ stepId, outcome }) =>
      outcome === "completed" || !laterStepIds.includes(stepId),
  );
  return boundaries.at(-1)?.atMs ?? routineStartedAtMs;
}

/** When the current step should be done. It stays in the past once the step takes too long. */
export function getCurrentStepEndAtMs(
  occurrence: Occurrence,
  atMs: number,
): number {
  const durationMs = (getCurrentStep(occurrence)?.durationMin ?? 0) * MINUTE_MS;
  return (getCurrentStepStartAtMs(occurrence) ?? atMs) + durationMs;
}

/** When the user can leave if the open steps take as long as planned. From the leave time on, at once. */
export function getReadyAtMs(
  occurrence: OccurrenceWithPlan,
  atMs: number,
): number {
  if (atMs >= occurrence.plan.leaveAtMs) {
    return atMs;
  }
  const fromMs = Math.max(atMs, occurrence.plan.wakeAtMs);
  const laterSteps = getOpenSteps(occurrence).slice(1);
  return (
    Math.max(fromMs, getCurrentStepEndAtMs(occurrence, fromMs)) +
    sumStepDurationsMin(laterSteps) * MINUTE_MS
  );
}

/** The completed steps, except those of a batch, whose time cannot be told apart. */
export function getMeasuredSteps({
  routineStartedAtMs,
  stepResults,
}: Pick<Occurrence, "routineStartedAtMs" | "stepResults">): {
  stepId: string;
  durationMs: number;
}[] {
  const completions = stepResults.filter(
    ({ outcome }) => outcome === "completed",
  );
  return completions.flatMap(({ stepId, atMs }, index) => {
    const durationMs =
      atMs - (completions[index - 1]?.atMs ?? routineStartedAtMs ?? atMs);
    const nextDurationMs = (completions[index + 1]?.atMs ?? Infinity) - atMs;
    return Math.min(durationMs, nextDurationMs) < BATCH_INTERVAL_MS
      ? []
      : [{ stepId, durationMs }];
  });
}
