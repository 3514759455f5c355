import type { Appointment } from "../../models/Appointment";
import type { Plan } from "../../models/Plan";
import type { ExcludedLeg } from "../../models/PlanningState";
import type { Route } from "../../models/Route";
import { MINUTE_MS } from "../time/units";
import type { CachedSearch } from "./CachedSearch";
import {
  compactConnection,
  expandConnection,
  summarizeConnection,
} from "./connections";
import {
  buildDirectConnection,
  buildManualConnections,
} from "./localConnections";
import { buildPlan, getWakeLeadMin, RELAXED_BUFFER_MIN } from "./planFormulas";
import {
  findRoute,
  getBikeRoute,
  getStopArriveByMs,
  getWalkTimes,
  listStopPairs,
  type StopPair,
} from "./routes";
import type { ScheduledDay } from "./scheduledDays";
import {
  buildCandidates,
  type Candidate,
  findChosenCandidate,
  findExcludedLeg,
  selectCandidate,
} from "./selectConnection";

const MAX_LATER_CONNECTION_COUNT = 12;

export interface PlanningInput {
  appointment: Appointment;
  searches: CachedSearch[];
  excludedLegs: ExcludedLeg[];
}

/** A search for another arrival time serves too, if its connections lie on both sides of this one. */
function coversArrival(
  { search, connections }: CachedSearch,
  arriveByMs: number,
): boolean {
  return (
    "arriveByMs" in search &&
    (search.arriveByMs === arriveByMs ||
      (connections.some(({ arrivalAtMs }) => arrivalAtMs <= arriveByMs) &&
        connections.some(({ arrivalAtMs }) => arrivalAtMs > arriveByMs)))
  );
}

function listPairCandidates(
  { appointment, searches }: PlanningInput,
  day: ScheduledDay,
  pair: StopPair,
): Candidate[] {
  const cachedSearch = searches.find(
    (item) =>
      item.date === day.date &&
      item.fromStopId === pair.from.id &&
      item.toStopId === pair.to.id &&
      item.search.localOnly === appointment.localOnly &&
      coversArrival(item, getStopArriveByMs(day.arriveByMs, pair)),
  );
  return buildCandidates(cachedSearch?.connections ?? [], getWalkTimes(pair));
}

function findDayRoute(
  appointment: Appointment,
  { origin, destination, isByBike }: ScheduledDay,
): Route | undefined {
  const route = findRoute(appointment, origin.id);
  return isByBike && route?.mode !== "bike"
    ? getBikeRoute(appointment, origin, destination)
    : route;
}

/** One group per stop pair, in the order in which they are tried. */
function* iterateCandidateGroups(
  input: PlanningInput,
  day: ScheduledDay,
  route: Route,
): Generator<Candidate[]> {
  if (route.mode === "transit") {
    for (const pair of listStopPairs(route)) {
      yield listPairCandidates(input, day, pair);
    }
  } else if (route.mode === "manual") {
    yield buildCandidates(
      buildManualConnections(day, route).map(compactConnection),
      route,
    );
  } else {
    // Arriving on the minute would put every walk on the buffer level `hurry`.
    const arrivalAtMs = day.arriveByMs - RELAXED_BUFFER_MIN * MINUTE_MS;
    const connection = buildDirectConnection(
      day,
      route.mode,
      route.durationMin,
      arrivalAtMs,
    );
    yield buildCandidates([compactConnection(connection)], {
      walkToStopMin: 0,
      walkFromStopMin: 0,
    });
  }
}

function buildCandidatePlan(
  appointment: Appointment,
  { connection, walkTimes }: Candidate,
  group: Candidate[],
): Plan {
  const laterConnections = group
    .filter(
      (other) => other.connection.departureAtMs > connection.departureAtMs,
    )
    .slice(0, MAX_LATER_CONNECTION_COUNT)
    .map((other) => summarizeConnection(other.connection));
  return buildPlan(
    expandConnection(connection),
    walkTimes,
    getWakeLeadMin(appointment),
    laterConnections,
  );
}

/**
 * The day's plan on the first stop pair with an on-time connection, else on the earliest late
 * connection. Null without a route or a usable connection.
 */
export function planDay(
  input: PlanningInput,
  day: ScheduledDay,
  isReachable: (candidate: Candidate) => boolean = () => true,
): Plan | null {
  const { appointment, excludedLegs } = input;
  const route = findDayRoute(appointment, day);
  const lateGroups: Candidate[][] = [];
  for (const candidates of route
    ? iterateCandidateGroups(input, day, route)
    : []) {
    const group = candidates.filter(
      (candidate) =>
        isReachable(candidate) &&
        !findExcludedLeg(
          excludedLegs,
          candidate.connection.template,
          candidate.connection.departureAtMs,
        ),
    );
    const chosen =
      day.departAt === null
        ? undefined
        : findChosenCandidate(group, day.departAt, day.arriveByMs);
    const selected = chosen ?? selectCandidate(group, day.arriveByMs);
    if (selected && (chosen || selected.arriveEstimateMs <= day.arriveByMs)) {
      return buildCandidatePlan(appointment, selected, group);
    }
    lateGroups.push(group);
  }
  const late = selectCandidate(lateGroups.flat(), day.arriveByMs);
  return late
    ? buildCandidatePlan(
        appointment,
        late,
        lateGroups.find((group) => group.includes(late)) ?? [],
      )
    : null;
}
