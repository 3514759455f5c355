import type { Appointment } from "../../models/Appointment";
import type { Occurrence, OccurrenceWithPlan } from "../../models/Occurrence";
import { hasPlan } from "../occurrence/occurrenceSelectors";
import { getArriveEstimateMs, getWakeLeadMin } from "../planning/planFormulas";
import type { Suggestion } from "./findSuggestions";
import { getOccurrenceTravelKey, setTargetDuration } from "./learningTargets";

export interface SuggestionEffect {
  /** Negative is earlier. Null if the choice of connection can change. */
  wakeShiftMin: number | null;
  /** The next planned occurrence that it applies to. */
  occurrence: OccurrenceWithPlan | undefined;
}

/** Whether the connection stays the latest that arrives on time. */
function isConnectionKept(
  { plan, arriveByMs }: OccurrenceWithPlan,
  walkFromStopMin: number,
): boolean {
  const isOnTime = ({ arrivalAtMs }: { arrivalAtMs: number }) =>
    getArriveEstimateMs(arrivalAtMs, walkFromStopMin) <= arriveByMs;
  return isOnTime(plan.connection) && !plan.laterConnections.some(isOnTime);
}

function getWakeShiftMin(
  { target, proposedMin }: Suggestion,
  appointment: Appointment,
  occurrence: OccurrenceWithPlan | undefined,
): number | null {
  switch (target.kind) {
    case "step":
      return (
        getWakeLeadMin(appointment) -
        getWakeLeadMin(setTargetDuration(appointment, target.key, proposedMin))
      );
    case "walkToStop":
    case "walk":
    case "bike":
      return target.currentMin - proposedMin;
    case "walkFromStop":
      return occurrence && isConnectionKept(occurrence, proposedMin) ? 0 : null;
  }
}

/** What accepting would do to the wake time. */
export function getSuggestionEffect(
  suggestion: Suggestion,
  appointment: Appointment,
  occurrences: Occurrence[],
): SuggestionEffect {
  const { target } = suggestion;
  const occurrence = occurrences
    .filter(hasPlan)
    .find(
      (candidate) =>
        candidate.status === "planned" &&
        candidate.appointmentId === appointment.id &&
        (target.kind === "step" ||
          getOccurrenceTravelKey(candidate, target.kind) === target.key),
    );
  return {
    wakeShiftMin: getWakeShiftMin(suggestion, appointment, occurrence),
    occurrence,
  };
}
