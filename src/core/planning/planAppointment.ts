import type { Appointment } from "../../models/Appointment";
import type { AppState } from "../../models/AppState";
import type { Place } from "../../models/Place";
import type { Plan, PlannedOccurrence } from "../../models/Plan";
import { getOccurrenceId } from "../occurrence/occurrenceSelectors";
import { MINUTE_MS } from "../time/units";
import type { CachedSearch } from "./CachedSearch";
import { carryOverPlan, type PlanSource } from "./carryOverPlan";
import { isSelfPaced } from "./connections";
import { planDay, type PlanningInput } from "./planDay";
import {
  getProxyDay,
  listScheduledDays,
  type ScheduledDay,
} from "./scheduledDays";
import type { Candidate } from "./selectConnection";

function toEndpoint({
  id,
  name,
  kind,
  lat,
  lon,
}: Place): PlannedOccurrence["origin"] {
  return { id, name, kind, lat, lon };
}

function buildOccurrence(
  appointment: Appointment,
  day: ScheduledDay,
  plan: Plan | null,
): PlannedOccurrence {
  return {
    id: getOccurrenceId({ appointmentId: appointment.id, date: day.date }),
    appointmentId: appointment.id,
    date: day.date,
    title: appointment.title,
    arriveByMs: day.arriveByMs,
    origin: toEndpoint(day.origin),
    destination: toEndpoint(day.destination),
    wakeMode: appointment.wakeMode,
    steps: appointment.steps,
    plan,
    silence: day.silence,
  };
}

/** Whether the user has seen the date with times or as silent, as opposed to it being new. */
function isEstablished(
  previous: PlannedOccurrence | undefined,
): previous is PlannedOccurrence {
  return Boolean(previous?.plan ?? previous?.silence);
}

/** The current connection counts even after its departure: missing it is not a reason to replan. */
function canReach(
  { connection, walkTimes }: Candidate,
  day: ScheduledDay,
  previous: PlannedOccurrence,
  nowMs: number,
): boolean {
  const isCurrent =
    previous.arriveByMs === day.arriveByMs &&
    connection.departureAtMs === previous.plan?.connection.departureAtMs;
  return (
    isCurrent ||
    connection.departureAtMs - walkTimes.walkToStopMin * MINUTE_MS >= nowMs ||
    isSelfPaced(connection.template.legs[0])
  );
}

function toSources(
  trip: Omit<PlanSource, "plan">,
  plan: Plan | null | undefined,
): PlanSource[] {
  return plan ? [{ ...trip, plan }] : [];
}

/** The plan for a day that the timetable has no connection for. */
export function planUnconfirmedDay(
  input: PlanningInput,
  day: ScheduledDay,
  sources: PlanSource[],
  nowMs: number,
): Plan | null {
  const proxyDay = getProxyDay(day, nowMs);
  const proxyPlan =
    proxyDay.date === day.date ? null : planDay(input, proxyDay);
  // A proxy day can lie in the holidays, when school buses do not run, so it ranks last.
  const proxySources = toSources(
    proxyDay,
    proxyPlan && { ...proxyPlan, isConfirmed: false },
  );
  return carryOverPlan(input.appointment, day, [...sources, ...proxySources]);
}

/** The upcoming occurrences of an appointment, from its rules, `searches` and its previous occurrences. */
export function planAppointment(
  state: AppState,
  appointment: Appointment,
  searches: CachedSearch[],
  nowMs: number,
): PlannedOccurrence[] {
  const input = {
    appointment,
    searches,
    excludedLegs: state.planning.excludedLegs,
  };
  const previousOccurrences = state.occurrences.filter(
    ({ appointmentId }) => appointmentId === appointment.id,
  );
  const days = listScheduledDays(state, appointment, nowMs).map((day) => {
    const previous = previousOccurrences.find(({ date }) => date === day.date);
    const isReachable = (candidate: Candidate) =>
      !isEstablished(previous) || canReach(candidate, day, previous, nowMs);
    return {
      day,
      previous,
      confirmedPlan: day.silence ? null : planDay(input, day, isReachable),
    };
  });
  const sources = [
    ...days.flatMap(({ day, confirmedPlan }) => toSources(day, confirmedPlan)),
    ...previousOccurrences.flatMap((previous) =>
      toSources(previous, previous.plan),
    ),
  ];
  const upcomingOccurrences = days.flatMap(
    ({ day, previous, confirmedPlan }) => {
      const plan = day.silence
        ? null
        : (confirmedPlan ?? planUnconfirmedDay(input, day, sources, nowMs));
      const isOutOfReach =
        plan !== null && plan.leaveAtMs <= nowMs && !isEstablished(previous);
      return isOutOfReach ? [] : [buildOccurrence(appointment, day, plan)];
    },
  );
  // A late connection can put the alarms after the arrival time, when the day is no longer listed.
  const lateOccurrences = previousOccurrences.filter(
    ({ arriveByMs, date, plan }) =>
      arriveByMs <= nowMs &&
      plan &&
      plan.wakeAtMs > nowMs &&
      !days.some(({ day }) => day.date === date),
  );
  return [...lateOccurrences, ...upcomingOccurrences];
}
