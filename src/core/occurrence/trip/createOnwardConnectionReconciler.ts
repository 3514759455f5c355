import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type { MissedConnection } from "../../../models/TripProgress";
import { findNextConnections } from "../../planning/nextConnections";
import type { AppContext, Reconciler } from "../../state/Reconciler";
import { SECOND_MS } from "../../time/units";
import { getRunningOccurrences } from "../occurrenceSelectors";
import { getMissedLeg } from "./tripSelectors";

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

async function loadOnwardConnections(
  context: AppContext,
  occurrence: OccurrenceWithPlan,
  missedConnection: MissedConnection,
): Promise<void> {
  const [stop] = getMissedLeg(missedConnection).stopTimes;
  const { connections, isComplete } = await findNextConnections(
    context,
    occurrence,
    {
      from: { id: stop.stopId, name: stop.stopName },
      departAtMs: Math.max(
        missedConnection.readyAtMs,
        context.dependencies.clock.getNowMs(),
      ),
    },
  );
  await context.dispatcher.dispatch({
    type: "onwardConnectionsLoaded",
    occurrenceId: occurrence.id,
    connections: connections.length > 0 || isComplete ? connections : null,
  });
}

/** Finds the next connection after a missed one, and keeps trying while there is no data. */
export function createOnwardConnectionReconciler(
  context: AppContext,
): Reconciler {
  let searchedAtMs = 0;
  return async (cause) => {
    const nowMs = context.dependencies.clock.getNowMs();
    const isRetryDue =
      cause === "refresh" ||
      Math.abs(nowMs - searchedAtMs) >= RETRY_INTERVAL_MS;
    for (const occurrence of getRunningOccurrences(
      context.dispatcher.getState().occurrences,
    )) {
      const { missedConnection, isDriven } = occurrence.trip;
      const searchStatus = isDriven ? null : missedConnection?.searchStatus;
      if (
        missedConnection &&
        (searchStatus === "searching" ||
          (searchStatus === "noData" && isRetryDue))
      ) {
        searchedAtMs = nowMs;
        await loadOnwardConnections(context, occurrence, missedConnection);
      }
    }
  };
}
