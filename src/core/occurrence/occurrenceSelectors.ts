import type { Occurrence, OccurrenceWithPlan } from "../../models/Occurrence";
import type { Plan } from "../../models/Plan";
import { MINUTE_MS } from "../time/units";
import { getEstimatedArrivalMs } from "./trip/tripSelectors";

export const ALARM_TIMEOUT_MS = 60 * MINUTE_MS;
const ARRIVAL_TIMEOUT_MS = 30 * MINUTE_MS;

export function getOccurrenceId({
  appointmentId,
  date,
}: Pick<Occurrence, "appointmentId" | "date">): string {
  return `${appointmentId}:${date}`;
}

export function hasPlan(
  occurrence: Occurrence,
): occurrence is OccurrenceWithPlan {
  return occurrence.plan !== null;
}

/** Between the wake time and the departure. */
export function isAtOrigin({ status }: Occurrence): boolean {
  return status === "waking" || status === "ringing";
}

/** At a boarding stop that lies too near the origin for a departure. */
export function isAtNearbyStop({ originProximity, trip }: Occurrence): boolean {
  return originProximity === "movingOut" && trip.reachedLegIndex >= 0;
}

/** Whether its alarms are due or still to come. */
export function isBeforeDeparture(occurrence: Occurrence): boolean {
  return occurrence.status === "planned" || isAtOrigin(occurrence);
}

export function isRunning(occurrence: Occurrence): boolean {
  return isAtOrigin(occurrence) || occurrence.status === "underway";
}

export function isFinished(occurrence: Occurrence): boolean {
  return occurrence.status !== "planned" && !isRunning(occurrence);
}

export function isArrivalUnconfirmed({
  status,
  arrivedAtMs,
}: Occurrence): boolean {
  return status === "arrived" && arrivedAtMs === null;
}

export function getRunningOccurrences(
  occurrences: Occurrence[],
): OccurrenceWithPlan[] {
  return occurrences.filter(isRunning).filter(hasPlan);
}

/** When the leave alarm stops by itself. */
export function getTimeoutAtMs({ leaveAtMs }: Plan): number {
  return leaveAtMs + ALARM_TIMEOUT_MS;
}

/** When a trip without a detected arrival ends as unconfirmed. */
export function getTripEndAtMs(occurrence: OccurrenceWithPlan): number {
  return (
    Math.max(
      getEstimatedArrivalMs(occurrence),
      occurrence.plan.arriveEstimateMs,
    ) + ARRIVAL_TIMEOUT_MS
  );
}

/** When the occurrence ends by itself if nothing happens. */
export function getEndAtMs(occurrence: OccurrenceWithPlan): number {
  return occurrence.leftAtMs === null
    ? getTimeoutAtMs(occurrence.plan)
    : getTripEndAtMs(occurrence);
}

/** The earliest occurrences that are planned or running. */
export function findActiveOccurrences(
  occurrences: Occurrence[],
  maxCount = Infinity,
): OccurrenceWithPlan[] {
  const active: OccurrenceWithPlan[] = [];
  for (const occurrence of occurrences) {
    if (active.length === maxCount) {
      break;
    }
    if (hasPlan(occurrence) && !isFinished(occurrence)) {
      active.push(occurrence);
    }
  }
  return active;
}

export function findOccurrence(
  occurrences: Occurrence[],
  occurrenceId: string,
): OccurrenceWithPlan | null {
  const occurrence = occurrences.find(({ id }) => id === occurrenceId);
  return occurrence && hasPlan(occurrence) ? occurrence : null;
}
