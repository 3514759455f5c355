import { transit_realtime } from "gtfs-realtime-bindings";

export const NOW_MS = Date.parse("2027-01-12T07:00:00+01:00");

/** Calls at the given stops every 10 minutes from 07:10, on platform 1. */
export function buildTrip(
  serviceDate = "2027-01-12",
  feedStopIds = ["a", "b", "c", "d"],
) {
  const startMs = Date.parse(`${serviceDate}T07:10:00+01:00`);
  return {
    feedTripIds: ["1"],
    serviceDate,
    serviceDayStartMs: Date.parse(`${serviceDate}T00:00:00+01:00`),
    stopTimes: feedStopIds.map((feedStopId, index) => ({
      feedStopId,
      stopSequence: index,
      stopId: `52.0000${index},10.00000`,
      arrivalAtMs: startMs + index * 600_000,
      departureAtMs: startMs + index * 600_000,
      platform: "1",
    })),
  };
}

export function buildTripUpdate(stopTimeUpdate, descriptor = {}) {
  return {
    trip: { tripId: "1", startDate: "20270112", ...descriptor },
    stopTimeUpdate,
  };
}

export function encodeFeed(tripUpdates, header = {}) {
  const message = transit_realtime.FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: "2.0", timestamp: NOW_MS / 1000, ...header },
    entity: [
      { id: "alert", alert: {} },
      ...tripUpdates.map((tripUpdate, index) => ({
        id: String(index),
        tripUpdate,
      })),
    ],
  });
  return transit_realtime.FeedMessage.encode(message).finish();
}
