import { transit_realtime } from "gtfs-realtime-bindings";

import { HOUR_MS, MINUTE_MS } from "../../shared/timeUnits";
import type { ScheduledStopTime, ScheduledTrip } from "../timetable/Timetable";

type TripUpdate = transit_realtime.ITripUpdate;
export type StopTimeUpdate = transit_realtime.TripUpdate.IStopTimeUpdate;

const { CANCELED, SCHEDULED, UNSCHEDULED } =
  transit_realtime.TripDescriptor.ScheduleRelationship;
/** The bindings predate this value, which is a cancellation that departure boards need not show. */
const DELETED = 7;
const HALF_DAY_MS = 12 * HOUR_MS;
/** Some publishers round `start_time` to the minute. */
const START_TIME_TOLERANCE_MS = MINUTE_MS;

export interface MatchedTripUpdate {
  tripUpdate: TripUpdate;
  /** By index of the trip's stop times. */
  stopTimeUpdates: Map<number, StopTimeUpdate>;
}

/** protobufjs puts defaults on the prototype, so only an own property tells 0 from an absent field. */
export function getOwnField<Message extends object, Key extends keyof Message>(
  message: Message,
  key: Key,
): NonNullable<Message[Key]> | null {
  return Object.hasOwn(message, key) ? (message[key] ?? null) : null;
}

/** An update without `start_date` belongs to the run that is nearest to the feed's creation. */
function isForServiceDate(
  { trip: descriptor }: TripUpdate,
  { serviceDate, stopTimes }: ScheduledTrip,
  createdAtMs: number,
): boolean {
  if (descriptor.startDate) {
    return descriptor.startDate === serviceDate.replaceAll("-", "");
  }
  const lastStopTime = stopTimes[stopTimes.length - 1];
  const middleMs = (stopTimes[0].departureAtMs + lastStopTime.arrivalAtMs) / 2;
  return Math.abs(middleMs - createdAtMs) < HALF_DAY_MS;
}

/** The runs of a trip of frequencies.txt share its ID and differ in `start_time`. */
function isForStartTime(
  { trip: descriptor }: TripUpdate,
  { serviceDayStartMs, stopTimes: [firstStopTime] }: ScheduledTrip,
): boolean {
  if (!descriptor.startTime) {
    return true;
  }
  const [hours, minutes, seconds] = descriptor.startTime.split(":").map(Number);
  const startMs =
    serviceDayStartMs + (hours * 3600 + minutes * 60 + seconds) * 1000;
  return (
    startMs > firstStopTime.arrivalAtMs - START_TIME_TOLERANCE_MS &&
    startMs < firstStopTime.departureAtMs + START_TIME_TOLERANCE_MS
  );
}

/** gtfs.de repeats a run's update under the previous `start_date`, whose stops it must not cancel. */
function hasTimesOfAnotherDay(
  { stopTimeUpdates }: MatchedTripUpdate,
  { stopTimes }: ScheduledTrip,
): boolean {
  return [...stopTimeUpdates].some(([index, { arrival, departure }]) => {
    const timeMs = (Number(departure?.time) || Number(arrival?.time)) * 1000;
    return (
      timeMs > 0 &&
      Math.abs(timeMs - stopTimes[index].departureAtMs) > HALF_DAY_MS
    );
  });
}

/** An added, duplicated or replacing trip can carry the ID of a scheduled one without describing it. */
function isForScheduledRun(tripUpdate: TripUpdate): boolean {
  const relationship = tripUpdate.trip.scheduleRelationship ?? SCHEDULED;
  return (
    relationship === SCHEDULED ||
    relationship === UNSCHEDULED ||
    isCancelled(tripUpdate)
  );
}

/**
 * Prefers `stop_sequence`, which tells apart the calls of a loop. With a platform change the
 * `stop_id` is the new platform's.
 */
function findStopTimeIndex(
  update: StopTimeUpdate,
  stopTimes: ScheduledStopTime[],
  firstIndex: number,
): number {
  const stopSequence = getOwnField(update, "stopSequence");
  const isReassigned = Boolean(update.stopTimeProperties?.assignedStopId);
  const sequenceIndex = stopTimes.findIndex(
    (stopTime) =>
      stopTime.stopSequence === stopSequence &&
      (!update.stopId || isReassigned || update.stopId === stopTime.feedStopId),
  );
  if (sequenceIndex !== -1) {
    return sequenceIndex;
  }
  return stopTimes.findIndex(
    ({ feedStopId }, index) =>
      index >= firstIndex && feedStopId === update.stopId,
  );
}

/** Returns null if the update names stops and none of them is the trip's. */
function matchStopTimes(
  tripUpdate: TripUpdate,
  { stopTimes }: ScheduledTrip,
): MatchedTripUpdate | null {
  const updates = tripUpdate.stopTimeUpdate ?? [];
  const stopTimeUpdates = new Map<number, StopTimeUpdate>();
  let nextIndex = 0;
  for (const update of updates) {
    const index = findStopTimeIndex(update, stopTimes, nextIndex);
    if (index !== -1) {
      stopTimeUpdates.set(index, update);
      nextIndex = index + 1;
    }
  }
  const isForeign = updates.length > 0 && stopTimeUpdates.size === 0;
  return isForeign ? null : { tripUpdate, stopTimeUpdates };
}

export function isCancelled({ trip: descriptor }: TripUpdate): boolean {
  const relationship: number = descriptor.scheduleRelationship ?? SCHEDULED;
  return relationship === CANCELED || relationship === DELETED;
}

/** Picks the update that describes this run. Of a trip's duplicates, one that still runs wins. */
export function matchTripUpdate(
  tripUpdates: TripUpdate[],
  trip: ScheduledTrip,
  createdAtMs: number,
): MatchedTripUpdate | null {
  const matches = tripUpdates
    .filter(isForScheduledRun)
    .filter((tripUpdate) => isForServiceDate(tripUpdate, trip, createdAtMs))
    .filter((tripUpdate) => isForStartTime(tripUpdate, trip))
    .flatMap((tripUpdate) => matchStopTimes(tripUpdate, trip) ?? [])
    .filter((match) => !hasTimesOfAnotherDay(match, trip));
  return (
    matches.find(({ tripUpdate }) => !isCancelled(tripUpdate)) ??
    matches[0] ??
    null
  );
}
