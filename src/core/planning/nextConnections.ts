import type { Connection, StopReference } from "../../models/Connection";
import type { Plan, PlannedOccurrence } from "../../models/Plan";
import { resolveOrNull } from "../api/resolveOrNull";
import type { AppContext } from "../state/Reconciler";
import { HOUR_MS, MINUTE_MS } from "../time/units";
import { findAppointment } from "./appointmentSelectors";
import type { CompactConnection } from "./CachedSearch";
import {
  expandConnection,
  getAlightingStop,
  getBoardingStop,
  isSelfPaced,
  moveConnection,
} from "./connections";
import { fetchSearch } from "./createSearchLoader";
import { buildManualConnections } from "./localConnections";
import { getArriveEstimateMs } from "./planFormulas";
import { findRoute } from "./routes";
import { readSearches } from "./searchCache";
import { findExcludedLeg } from "./selectConnection";

const OPTION_RANGE_MS = 3 * HOUR_MS;
const LATE_OPTION_COUNT = 2;

interface NextConnections {
  /** Sorted by departure. */
  connections: Connection[];
  /** False if the cache has none and the server could not be asked. */
  isComplete: boolean;
}

function removeDuplicates(
  connections: CompactConnection[],
): CompactConnection[] {
  const entries = connections.map(
    (item) => [`${item.departureAtMs}/${item.arrivalAtMs}`, item] as const,
  );
  return [...new Map(entries).values()];
}

/** The connections from a stop to the plan's last stop: from the cache, else from the server. */
export async function findNextConnections(
  { dependencies, dispatcher }: AppContext,
  occurrence: PlannedOccurrence,
  { from, departAtMs }: { from: StopReference; departAtMs: number },
): Promise<NextConnections> {
  const { appointments, planning } = dispatcher.getState();
  const appointment = findAppointment(appointments, occurrence.appointmentId);
  const planned = occurrence.plan?.connection;
  if (!planned) {
    return { connections: [], isComplete: true };
  }
  if (isSelfPaced(planned.legs[0])) {
    return {
      connections: [moveConnection(planned, departAtMs)],
      isComplete: true,
    };
  }
  if (planned.toStopId === "") {
    const route = appointment && findRoute(appointment, occurrence.origin.id);
    const rides =
      route?.mode === "manual" ? buildManualConnections(occurrence, route) : [];
    return {
      connections: rides.filter(
        ({ departureAtMs }) => departureAtMs >= departAtMs,
      ),
      isComplete: true,
    };
  }

  const selectUsable = (connections: CompactConnection[]) =>
    removeDuplicates(connections)
      .filter(({ departureAtMs }) => departureAtMs >= departAtMs)
      .map(expandConnection)
      .filter(
        (connection) => !findExcludedLeg(planning.excludedLegs, connection),
      )
      .sort(
        (first, second) =>
          first.departureAtMs - second.departureAtMs ||
          first.arrivalAtMs - second.arrivalAtMs,
      );
  const cached = selectUsable(
    (await readSearches(dependencies.storage, occurrence.appointmentId))
      .filter(({ date }) => date === occurrence.date)
      .flatMap(({ connections }) => connections)
      .filter(
        ({ template }) =>
          template.fromStopId === from.id &&
          template.toStopId === planned.toStopId,
      ),
  );
  if (cached.length > 0) {
    return { connections: cached, isComplete: true };
  }
  const request = {
    date: occurrence.date,
    from,
    to: { id: planned.toStopId, name: getAlightingStop(planned).stopName },
    search: { departAtMs, localOnly: appointment?.localOnly ?? false },
  };
  const fetched = await resolveOrNull(
    fetchSearch(dependencies.publicApi, request, dependencies.clock.getNowMs()),
  );
  return {
    connections: selectUsable(fetched?.connections ?? []),
    isComplete: fetched !== null,
  };
}

/** The connections that the user can choose from: those on time, and the first two that are late. */
export async function listConnectionOptions(
  context: AppContext,
  occurrence: PlannedOccurrence & { plan: Plan },
): Promise<Connection[]> {
  const { arriveByMs, plan } = occurrence;
  const departAtMs = Math.max(
    context.dependencies.clock.getNowMs() + plan.walkToStopMin * MINUTE_MS,
    plan.connection.departureAtMs - OPTION_RANGE_MS,
  );
  const from = {
    id: plan.connection.fromStopId,
    name: getBoardingStop(plan.connection).stopName,
  };
  const { connections } = await findNextConnections(context, occurrence, {
    from,
    departAtMs,
  });
  const options = connections.filter(
    (item, index) =>
      item.departureAtMs !== connections[index - 1]?.departureAtMs,
  );
  const isOnTime = ({ arrivalAtMs }: Connection) =>
    getArriveEstimateMs(arrivalAtMs, plan.walkFromStopMin) <= arriveByMs;
  return [
    ...options.filter(isOnTime),
    ...options.filter((item) => !isOnTime(item)).slice(0, LATE_OPTION_COUNT),
  ];
}
