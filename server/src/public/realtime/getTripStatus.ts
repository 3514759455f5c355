import type {
  RealtimeResponse,
  RealtimeStop,
} from "@startklar/api-schema/public";
import { transit_realtime } from "gtfs-realtime-bindings";

import { MINUTE_MS } from "../../shared/timeUnits";
import type {
  ScheduledStopTime,
  ScheduledTrip,
  Timetable,
} from "../timetable/Timetable";
import {
  getOwnField,
  isCancelled,
  type MatchedTripUpdate,
  matchTripUpdate,
  type StopTimeUpdate,
} from "./matchTripUpdate";
import type { RealtimeReport } from "./RealtimeSource";

const { SKIPPED, NO_DATA } =
  transit_realtime.TripUpdate.StopTimeUpdate.ScheduleRelationship;

const MAX_FEED_AGE_MS = 5 * MINUTE_MS;
/** Delays outside this range come from a vehicle that was assigned to the wrong trip or day. */
const MIN_DELAY_SEC = -10 * 60;
const MAX_DELAY_SEC = 6 * 3600;

type PlatformSource = Pick<Timetable, "getPlatform">;

function keepPlausibleDelay(delaySec: number | null): number | null {
  const isPlausible =
    delaySec !== null && delaySec >= MIN_DELAY_SEC && delaySec <= MAX_DELAY_SEC;
  return isPlausible ? delaySec : null;
}

/** An absolute time takes precedence over a delay. */
function getEventDelaySec(
  event: StopTimeUpdate["arrival"],
  scheduledAtMs: number,
): number | null {
  if (!event) {
    return null;
  }
  const timeSec = Number(event.time ?? 0);
  return keepPlausibleDelay(
    timeSec > 0
      ? Math.round(timeSec - scheduledAtMs / 1000)
      : getOwnField(event, "delay"),
  );
}

function toScheduledStop(stopTime: ScheduledStopTime): RealtimeStop {
  return {
    stopId: stopTime.stopId,
    scheduledArrivalAt: new Date(stopTime.arrivalAtMs).toISOString(),
    scheduledDepartureAt: new Date(stopTime.departureAtMs).toISOString(),
    arrivalDelaySec: null,
    delaySec: null,
    cancelled: false,
    platform: stopTime.platform,
    platformChanged: false,
  };
}

function getPlatformFields(
  { platform }: ScheduledStopTime,
  update: StopTimeUpdate | undefined,
  timetable: PlatformSource,
): Pick<RealtimeStop, "platform" | "platformChanged"> {
  const assignedStopId = update?.stopTimeProperties?.assignedStopId;
  const livePlatform = assignedStopId
    ? timetable.getPlatform(assignedStopId)
    : platform;
  return {
    platform: livePlatform,
    platformChanged: livePlatform !== null && livePlatform !== platform,
  };
}

/** A delay holds for the following stops, across skipped ones, until another update or `NO_DATA`. */
function applyStopTimeUpdates(
  trip: ScheduledTrip,
  { tripUpdate, stopTimeUpdates }: MatchedTripUpdate,
  timetable: PlatformSource,
): RealtimeStop[] {
  let delaySec = keepPlausibleDelay(getOwnField(tripUpdate, "delay"));
  return trip.stopTimes.map((stopTime, index) => {
    const stop = toScheduledStop(stopTime);
    const update = stopTimeUpdates.get(index);
    if (isCancelled(tripUpdate) || update?.scheduleRelationship === SKIPPED) {
      return { ...stop, cancelled: true };
    }
    let arrivalDelaySec = delaySec;
    if (update?.scheduleRelationship === NO_DATA) {
      arrivalDelaySec = delaySec = null;
    } else if (update?.arrival || update?.departure) {
      const arrival = getEventDelaySec(update.arrival, stopTime.arrivalAtMs);
      const departure = getEventDelaySec(
        update.departure,
        stopTime.departureAtMs,
      );
      arrivalDelaySec = arrival ?? departure;
      delaySec = departure ?? arrival;
    }
    const platformFields = getPlatformFields(stopTime, update, timetable);
    return { ...stop, ...platformFields, arrivalDelaySec, delaySec };
  });
}

function hasLiveData(stop: RealtimeStop): boolean {
  return stop.delaySec !== null || stop.cancelled || stop.platformChanged;
}

/** A trip that a fresh feed says nothing credible about is `unknown`: neither on time nor cancelled. */
export function getTripStatus(
  trip: ScheduledTrip,
  report: RealtimeReport | null,
  timetable: PlatformSource,
  nowMs: number,
): RealtimeResponse {
  if (report && Math.abs(nowMs - report.createdAtMs) <= MAX_FEED_AGE_MS) {
    const match = matchTripUpdate(report.tripUpdates, trip, report.createdAtMs);
    const stops = match ? applyStopTimeUpdates(trip, match, timetable) : [];
    if (stops.some(hasLiveData)) {
      return {
        status: "live",
        updatedAt: new Date(report.createdAtMs).toISOString(),
        cancelled: stops.every((stop) => stop.cancelled),
        stops,
      };
    }
  }
  return {
    status: "unknown",
    updatedAt: null,
    cancelled: false,
    stops: trip.stopTimes.map(toScheduledStop),
  };
}
