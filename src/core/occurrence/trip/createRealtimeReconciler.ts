import type { OccurrenceWithPlan } from "../../../models/Occurrence";
import type { LegRealtime } from "../../../models/TripProgress";
import { getPlusToken } from "../../account/getPlusToken";
import { hasPlus } from "../../account/hasPlus";
import {
  RequestRefusedError,
  ServerUnavailableError,
} from "../../api/requestJson";
import type { AppContext, Reconciler } from "../../state/Reconciler";
import { MINUTE_MS, SECOND_MS } from "../../time/units";
import {
  findActiveOccurrences,
  findOccurrence,
  isBeforeDeparture,
} from "../occurrenceSelectors";
import { buildAlightNotifications } from "./buildAlightNotifications";
import { toLegRealtime } from "./toLegRealtime";
import { findDisruption, getExpectedRides } from "./tripSelectors";

const POLLING_LEAD_MS = 90 * MINUTE_MS;
const POLLED_OCCURRENCE_COUNT = 3;
const RUNNING_POLL_INTERVAL_MS = 30 * SECOND_MS;
const PLANNED_POLL_INTERVAL_MS = 5 * MINUTE_MS;

function getTimetableRides(occurrence: OccurrenceWithPlan) {
  return getExpectedRides(occurrence).filter(({ leg }) => leg.tripId !== "");
}

function shouldPoll(occurrence: OccurrenceWithPlan, nowMs: number): boolean {
  const { plan, status, trip } = occurrence;
  const hasStarted =
    status !== "planned" || nowMs >= plan.leaveAtMs - POLLING_LEAD_MS;
  return (
    hasStarted && !trip.isDriven && getTimetableRides(occurrence).length > 0
  );
}

/** Null if there is no answer; the last known data then stays, and the screens show its age. */
async function fetchRealtime(
  context: AppContext,
  occurrence: OccurrenceWithPlan,
): Promise<LegRealtime[] | null> {
  try {
    const plusToken = await getPlusToken(context);
    if (plusToken === null) {
      return null;
    }
    return await Promise.all(
      getTimetableRides(occurrence).map(async ({ leg }) =>
        toLegRealtime(
          leg,
          await context.dependencies.publicApi.getRealtime(
            leg.tripId,
            plusToken,
          ),
        ),
      ),
    );
  } catch (error) {
    if (!(
      error instanceof RequestRefusedError ||
      error instanceof ServerUnavailableError
    )) {
      throw error;
    }
    if (error.code === "trip_outdated" && isBeforeDeparture(occurrence)) {
      await context.dispatcher.dispatch({
        type: "timetableRefreshRequested",
        appointmentId: occurrence.appointmentId,
      });
    }
    return null;
  }
}

/** A shrinking delay can move a pending reminder into the past, where it would never fire. */
async function showOverdueReminders(
  { dependencies, i18n }: AppContext,
  previous: OccurrenceWithPlan,
  current: OccurrenceWithPlan,
): Promise<void> {
  const nowMs = dependencies.clock.getNowMs();
  const pendingIds = buildAlightNotifications(i18n.t, previous)
    .filter(({ atMs }) => atMs > nowMs)
    .map(({ id }) => id);
  for (const { atMs, ...notification } of buildAlightNotifications(
    i18n.t,
    current,
  )) {
    if (atMs <= nowMs && pendingIds.includes(notification.id)) {
      await dependencies.notifications.showNotification(notification);
    }
  }
}

async function replanIfDisrupted(
  { dispatcher }: AppContext,
  occurrence: OccurrenceWithPlan,
): Promise<void> {
  const disruption =
    isBeforeDeparture(occurrence) && findDisruption(occurrence, 0);
  if (disruption) {
    const { routeName, departureAtMs } = disruption.ride.leg;
    const reason =
      disruption.cause === "cancelled" ? "tripCancelled" : "transferBroken";
    await dispatcher.dispatch({
      type: "legExcluded",
      leg: { routeName, departureAtMs, reason },
    });
  }
}

async function refreshRealtime(
  context: AppContext,
  occurrence: OccurrenceWithPlan,
): Promise<void> {
  const legs = await fetchRealtime(context, occurrence);
  if (!legs) {
    return;
  }
  await context.dispatcher.dispatch({
    type: "realtimeLoaded",
    occurrenceId: occurrence.id,
    legs,
  });
  const updated = findOccurrence(
    context.dispatcher.getState().occurrences,
    occurrence.id,
  );
  if (updated) {
    await showOverdueReminders(context, occurrence, updated);
    await replanIfDisrupted(context, updated);
  }
}

/** Polls delays, cancellations and platforms for Plus, from 90 minutes before leaving until the arrival. */
export function createRealtimeReconciler(context: AppContext): Reconciler {
  const { dependencies, dispatcher } = context;
  const lastPolls = new Map<string, { atMs: number; tripIds: string }>();

  return async (cause) => {
    const { account, occurrences } = dispatcher.getState();
    const nowMs = dependencies.clock.getNowMs();
    if (!hasPlus(account, nowMs) || !dependencies.network.isOnline()) {
      return;
    }
    for (const occurrence of findActiveOccurrences(
      occurrences,
      POLLED_OCCURRENCE_COUNT,
    ).filter((active) => shouldPoll(active, nowMs))) {
      const tripIds = getTimetableRides(occurrence)
        .map(({ leg }) => leg.tripId)
        .join();
      const intervalMs =
        occurrence.status === "planned"
          ? PLANNED_POLL_INTERVAL_MS
          : RUNNING_POLL_INTERVAL_MS;
      const lastPoll = lastPolls.get(occurrence.id);
      if (
        cause === "refresh" ||
        lastPoll?.tripIds !== tripIds ||
        Math.abs(nowMs - lastPoll.atMs) >= intervalMs
      ) {
        lastPolls.set(occurrence.id, { atMs: nowMs, tripIds });
        await refreshRealtime(context, occurrence);
      }
    }
  };
}
