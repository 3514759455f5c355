import { formatStopId } from "@startklar/api-schema/public";

import { NOT_FOUND, type TextPool } from "../collections/InternPool";
import { formatIsoDate } from "../epochDays";
import type { ServiceCalendar, ServiceDay } from "../routing/ServiceCalendar";
import { TripTimes } from "../routing/TripTimes";
import {
  getStationCoordinate,
  getTextPool,
  getTripStops,
} from "../storage/accessors";
import type { TimetableData } from "../storage/TimetableData";
import type { ScheduledStopTime, ScheduledTrip } from "../Timetable";
import { parseTripId } from "./tripIds";

/** Translates between public trip IDs and the feed's own IDs, which realtime updates use. */
export class TripLookup {
  private readonly texts: TextPool;
  private readonly feedStopIds: TextPool;
  private readonly feedTripIds: TextPool;
  private readonly tripTimes: TripTimes;

  constructor(
    private readonly data: TimetableData,
    private readonly calendar: ServiceCalendar,
  ) {
    this.tripTimes = new TripTimes(data.arrays);
    this.texts = getTextPool(data.arrays, "text");
    this.feedStopIds = getTextPool(data.arrays, "feedStopId");
    this.feedTripIds = getTextPool(data.arrays, "feedTripId");
  }

  getTrip(tripId: string): ScheduledTrip | null {
    const { arrays, feedVersion } = this.data;
    const parts = parseTripId(tripId);
    if (
      parts?.feedVersion !== feedVersion ||
      parts.trip >= arrays.tripServices.length
    ) {
      return null;
    }
    const day = this.calendar.getServiceDay(parts.epochDay);
    if (!day.activeServices[arrays.tripServices[parts.trip]]) {
      return null;
    }
    return {
      feedTripIds: this.findEqualTrips(parts.trip, day).map((trip) =>
        this.feedTripIds.getText(arrays.tripFeedIds[trip]),
      ),
      serviceDate: formatIsoDate(day.epochDay),
      serviceDayStartMs: day.startEpochSec * 1000,
      stopTimes: this.buildStopTimes(parts.trip, day),
    };
  }

  getFeedStopIds(feedTripId: string): string[] | null {
    const { arrays } = this.data;
    const feedTrip = this.feedTripIds.findText(feedTripId);
    const trip =
      feedTrip === NOT_FOUND ? NOT_FOUND : arrays.feedTripTrips[feedTrip];
    return trip === NOT_FOUND
      ? null
      : Array.from(getTripStops(arrays, trip), (stop) =>
          this.feedStopIds.getText(arrays.stopFeedIds[stop]),
        );
  }

  getPlatform(feedStopId: string): string | null {
    const feedStop = this.feedStopIds.findText(feedStopId);
    return feedStop === NOT_FOUND ? null : this.getPlatformOf(feedStop);
  }

  private getPlatformOf(feedStop: number): string | null {
    const text = this.data.arrays.feedStopPlatforms[feedStop];
    return this.texts.getText(text) || null;
  }

  /** `trip`, then the trips of that day with the same stops, times and route name. */
  private findEqualTrips(trip: number, day: ServiceDay): number[] {
    const { arrays } = this.data;
    const { routeNames, tripRoutes, tripStartsSec, tripTimeIndexes } = arrays;
    const pattern = arrays.tripPatterns[trip];
    const equalTrips = [trip];
    const endTrip = arrays.patternTripOffsets[pattern + 1];
    for (
      let other = arrays.patternTripOffsets[pattern];
      other < endTrip;
      other++
    ) {
      if (
        other !== trip &&
        tripStartsSec[other] === tripStartsSec[trip] &&
        tripTimeIndexes[other] === tripTimeIndexes[trip] &&
        routeNames[tripRoutes[other]] === routeNames[tripRoutes[trip]] &&
        day.activeServices[arrays.tripServices[other]]
      ) {
        equalTrips.push(other);
      }
    }
    return equalTrips;
  }

  private buildStopTimes(trip: number, day: ServiceDay): ScheduledStopTime[] {
    const { arrays } = this.data;
    const toEpochMs = (timeSec: number) => (day.startEpochSec + timeSec) * 1000;
    return Array.from(getTripStops(arrays, trip), (stop, position) => {
      const station = arrays.stopStations[stop];
      return {
        feedStopId: this.feedStopIds.getText(arrays.stopFeedIds[stop]),
        stopSequence:
          arrays.callDetails[arrays.tripDetailIndexes[trip] + position * 2],
        stopId: formatStopId(getStationCoordinate(arrays, station)),
        arrivalAtMs: toEpochMs(this.tripTimes.getArrivalSec(trip, position)),
        departureAtMs: toEpochMs(
          this.tripTimes.getDepartureSec(trip, position),
        ),
        platform: this.getPlatformOf(arrays.stopFeedIds[stop]),
      };
    });
  }
}
