import { transit_realtime } from "gtfs-realtime-bindings";

import type { RealtimeSource } from "../../server/src/public/realtime/RealtimeSource";
import type { ScheduledTrip } from "../../server/src/public/timetable/Timetable";
import type { Clock } from "../../server/src/shared/Clock";
import { getBerlinTime } from "../../src/core/time/berlinTime";
import { SPARE_PLATFORM } from "../region/sampleFeed";
import type { Disruption, RealtimeSettings } from "./devControlSchema";

const { CANCELED, SCHEDULED } =
  transit_realtime.TripDescriptor.ScheduleRelationship;

function isAffected(
  trip: ScheduledTrip,
  { stopId, departureTime }: Disruption,
): boolean {
  return trip.stopTimes.some(
    (stopTime) =>
      (!stopId || stopTime.stopId === stopId) &&
      (!departureTime ||
        getBerlinTime(stopTime.departureAtMs) === departureTime),
  );
}

function buildTripUpdate(
  trip: ScheduledTrip,
  { delayMin = 0, isCancelled, isPlatformChanged }: Disruption,
): transit_realtime.ITripUpdate {
  return {
    trip: {
      tripId: trip.feedTripIds[0],
      startDate: trip.serviceDate.replaceAll("-", ""),
      scheduleRelationship: isCancelled ? CANCELED : SCHEDULED,
    },
    stopTimeUpdate: trip.stopTimes.map(({ feedStopId, stopSequence }) => ({
      stopSequence,
      departure: { delay: Math.round(delayMin * 60) },
      stopTimeProperties: isPlatformChanged
        ? { assignedStopId: feedStopId.replace(/:\w+$/, `:${SPARE_PLATFORM}`) }
        : null,
    })),
  };
}

/** Answers with GTFS-Realtime updates, which the server interprets as it does a real feed's. */
export function createFakeRealtimeSource(
  clock: Clock,
  getSettings: () => RealtimeSettings,
): RealtimeSource {
  return {
    getReport(trip) {
      const { isAvailable = true, disruptions = [] } = getSettings();
      if (!isAvailable) {
        return null;
      }
      const disruption = disruptions
        .filter((item) => isAffected(trip, item))
        .at(-1);
      return {
        createdAtMs: clock.getNowMs(),
        tripUpdates: [buildTripUpdate(trip, disruption ?? {})],
      };
    },
  };
}
