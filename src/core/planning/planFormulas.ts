import type { Appointment } from "../../models/Appointment";
import type { Connection, ConnectionSummary } from "../../models/Connection";
import type { BufferLevel, Plan } from "../../models/Plan";
import type { Step } from "../../models/Step";
import { MINUTE_MS } from "../time/units";

/** The time between reaching the stop and the departure. */
export const BOARDING_MARGIN_MIN = 2;
export const RELAXED_BUFFER_MIN = 5;

type Routine = Pick<Appointment, "wakeOffsetMin" | "steps">;
export type WalkTimes = Pick<Plan, "walkToStopMin" | "walkFromStopMin">;

export function sumStepDurationsMin(
  steps: readonly Pick<Step, "durationMin">[],
): number {
  return steps.reduce((sumMin, step) => sumMin + step.durationMin, 0);
}

/** The time from waking to leaving. */
export function getWakeLeadMin({ wakeOffsetMin, steps }: Routine): number {
  return Math.max(wakeOffsetMin, sumStepDurationsMin(steps));
}

export function getLeaveAtMs(
  departureAtMs: number,
  walkToStopMin: number,
): number {
  return departureAtMs - (walkToStopMin + BOARDING_MARGIN_MIN) * MINUTE_MS;
}

export function getArriveEstimateMs(
  arrivalAtMs: number,
  walkFromStopMin: number,
): number {
  return arrivalAtMs + walkFromStopMin * MINUTE_MS;
}

/** Whole minutes, rounded down; negative if the arrival is late. */
export function getBufferMin(
  arriveByMs: number,
  projectedArrivalMs: number,
): number {
  return Math.floor((arriveByMs - projectedArrivalMs) / MINUTE_MS);
}

export function getBufferLevel(bufferMin: number): BufferLevel {
  if (bufferMin >= RELAXED_BUFFER_MIN) {
    return "relaxed";
  }
  return bufferMin > 0 ? "tight" : "hurry";
}

/** The confirmed plan for taking `connection`. A `Plan` can be passed as `walkTimes`. */
export function buildPlan(
  connection: Connection,
  { walkToStopMin, walkFromStopMin }: WalkTimes,
  wakeLeadMin: number,
  laterConnections: ConnectionSummary[] = [],
): Plan {
  const leaveAtMs = getLeaveAtMs(connection.departureAtMs, walkToStopMin);
  return {
    wakeAtMs: leaveAtMs - wakeLeadMin * MINUTE_MS,
    leaveAtMs,
    arriveEstimateMs: getArriveEstimateMs(
      connection.arrivalAtMs,
      walkFromStopMin,
    ),
    walkToStopMin,
    walkFromStopMin,
    connection,
    laterConnections,
    isConfirmed: true,
  };
}
