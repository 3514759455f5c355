import type { Appointment } from "../../models/Appointment";
import type { Plan } from "../../models/Plan";
import { getBerlinTime, toBerlinInstant } from "../time/berlinTime";
import { getWeekday } from "../time/calendar";
import { isSelfPaced, moveConnection } from "./connections";
import { buildPlan, getWakeLeadMin } from "./planFormulas";
import type { ScheduledDay } from "./scheduledDays";

/** A plan of the same appointment that can stand in on a date without timetable data. */
export interface PlanSource {
  date: string;
  arriveByMs: number;
  origin: { id: string };
  destination: { id: string };
  plan: Plan;
}

/** Each criterion outweighs all that follow it. */
function rateSource(source: PlanSource, day: ScheduledDay): number {
  return [
    source.origin.id === day.origin.id &&
      source.destination.id === day.destination.id,
    // Only a date with a ride lacks data, and a bike day's times say nothing about a ride.
    !isSelfPaced(source.plan.connection.legs[0]),
    getBerlinTime(source.arriveByMs) === day.arriveAt,
    getWeekday(source.date) === getWeekday(day.date),
    source.plan.isConfirmed,
    source.date === day.date,
  ].reduce((rating, isMet) => 2 * rating + Number(isMet), 0);
}

/**
 * The wall-clock times of the most similar source, marked as unconfirmed. They move ahead with an
 * earlier arrival time, but never back with a later one: no connection is known to exist then.
 */
export function carryOverPlan(
  appointment: Appointment,
  day: ScheduledDay,
  sources: PlanSource[],
): Plan | null {
  const ratings = sources.map((source) => rateSource(source, day));
  const source = sources[ratings.indexOf(Math.max(...ratings))];
  if (!source) {
    return null;
  }
  const sameTimeArriveByMs = toBerlinInstant(
    day.date,
    getBerlinTime(source.arriveByMs),
  );
  const offsetMs =
    Math.min(day.arriveByMs, sameTimeArriveByMs) - source.arriveByMs;
  const { connection, laterConnections } = source.plan;
  const plan = buildPlan(
    moveConnection(connection, connection.departureAtMs + offsetMs),
    source.plan,
    getWakeLeadMin(appointment),
    laterConnections.map((later) => ({
      ...later,
      departureAtMs: later.departureAtMs + offsetMs,
      arrivalAtMs: later.arrivalAtMs + offsetMs,
    })),
  );
  return { ...plan, isConfirmed: false };
}
