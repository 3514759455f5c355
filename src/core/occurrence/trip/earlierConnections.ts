import type { Connection } from "../../../models/Connection";
import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import { getBoardingStop } from "../../planning/connections";
import { findNextConnections } from "../../planning/nextConnections";
import type { AppContext, Reconciler } from "../../state/Reconciler";
import { MINUTE_MS } from "../../time/units";
import {
  GEOFENCE_RADIUS_METERS,
  GEOFENCE_WALK_MIN,
  getMinDistanceMeters,
  isInVehicle,
  type Observation,
} from "../detection/sensorRules";
import { getRunningOccurrences } from "../occurrenceSelectors";
import { canTakeEarlierConnection } from "./tripSelectors";

/** A vehicle that leaves this much ahead of the planned one may be the planned one. */
const MAX_EARLY_RUNNING_MS = 2 * MINUTE_MS;
/** How long after its timetabled departure a ride can be the one that the user has just boarded. */
const MAX_BOARDING_AGE_MS = 10 * MINUTE_MS;

/** From the planned stop, sorted by departure. Each arrives before the planned connection. */
async function listEarlierConnections(
  context: AppContext,
  occurrence: OccurrenceWithPlan,
  departAtMs: number,
): Promise<Connection[]> {
  const planned = occurrence.plan.connection;
  if (departAtMs >= planned.departureAtMs) {
    return [];
  }
  const { connections } = await findNextConnections(context, occurrence, {
    from: { id: planned.fromStopId, name: getBoardingStop(planned).stopName },
    departAtMs,
  });
  return connections.filter(
    ({ departureAtMs, arrivalAtMs }) =>
      departureAtMs < planned.departureAtMs &&
      arrivalAtMs < planned.arrivalAtMs,
  );
}

/** The connections before the planned one that someone who left early can reach. */
export function listReachableEarlierConnections(
  context: AppContext,
  occurrence: OccurrenceWithPlan,
): Promise<Connection[]> {
  const { leftAtMs, plan } = occurrence;
  const remainingWalkMin = Math.max(0, plan.walkToStopMin - GEOFENCE_WALK_MIN);
  return listEarlierConnections(
    context,
    occurrence,
    (leftAtMs ?? plan.leaveAtMs) + remainingWalkMin * MINUTE_MS,
  );
}

/** Whether the user was at the stop, and now rides away from it before the planned departure. */
function hasBoardedEarly(
  occurrence: OccurrenceWithPlan,
  observation: Observation,
): boolean {
  const { connection } = occurrence.plan;
  const { latestFix } = observation;
  return (
    canTakeEarlierConnection(occurrence) &&
    occurrence.trip.reachedLegIndex === 0 &&
    latestFix.atMs < connection.departureAtMs - MAX_EARLY_RUNNING_MS &&
    isInVehicle(observation) &&
    getMinDistanceMeters(latestFix, getBoardingStop(connection)) >=
      GEOFENCE_RADIUS_METERS
  );
}

/** Moves a trip, and with it the alight reminders, to the earlier connection that the user has boarded. */
export function createEarlyBoardingReconciler(context: AppContext): Reconciler {
  return async () => {
    const { morning, occurrences } = context.dispatcher.getState();
    const { latestFix } = morning.sensors;
    if (!latestFix) {
      return;
    }
    for (const occurrence of getRunningOccurrences(occurrences).filter(
      (running) => hasBoardedEarly(running, { ...morning.sensors, latestFix }),
    )) {
      const connections = await listEarlierConnections(
        context,
        occurrence,
        latestFix.atMs - MAX_BOARDING_AGE_MS,
      );
      const connection = connections
        .filter(({ departureAtMs }) => departureAtMs <= latestFix.atMs)
        .at(-1);
      if (connection) {
        await context.dispatcher.dispatch({
          type: "earlierConnectionTaken",
          occurrenceId: occurrence.id,
          connection,
        });
      }
    }
  };
}
