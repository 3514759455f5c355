import {
  type ApiConnection,
  type ApiLeg,
  formatStopId,
  getDistanceMeters,
  transitModeSchema,
} from "@startklar/api-schema/public";

import { BoundedCache } from "../collections/BoundedCache";
import type { TextPool } from "../collections/InternPool";
import {
  ceilToMinute,
  floorToMinute,
  type Journey,
  type Ride,
} from "../routing/Journey";
import { relocateTransfers } from "../routing/relocateTransfers";
import type { ServiceCalendar } from "../routing/ServiceCalendar";
import { TripTimes } from "../routing/TripTimes";
import { getStationCoordinate, getTextPool } from "../storage/accessors";
import type { TimetableData } from "../storage/TimetableData";
import { getWalkDurationSec } from "../walking";
import { PolylineBuilder } from "./PolylineBuilder";
import { formatTripId } from "./tripIds";

type StopTime = ApiLeg["stopTimes"][number];

const MAX_CACHED_COUNT = 20_000;

function formatInstant(epochSec: number, utcOffsetSec: number): string {
  const localTime = new Date((epochSec + utcOffsetSec) * 1000).toISOString();
  const offset = new Date(Math.abs(utcOffsetSec) * 1000).toISOString();
  const sign = utcOffsetSec < 0 ? "-" : "+";
  return `${localTime.slice(0, 19)}${sign}${offset.slice(11, 16)}`;
}

function getLast<T>(items: T[]): T {
  return items[items.length - 1];
}

/** Turns the router's journeys into the connections of the API. */
export class ConnectionBuilder {
  private readonly textPool: TextPool;
  private readonly polylines: PolylineBuilder;
  private readonly texts = new BoundedCache(MAX_CACHED_COUNT, (index: number) =>
    this.textPool.getText(index),
  );
  private readonly instants = new BoundedCache(
    MAX_CACHED_COUNT,
    (epochSec: number) =>
      formatInstant(epochSec, this.calendar.getUtcOffsetSec(epochSec)),
  );
  private readonly stations = new BoundedCache(
    MAX_CACHED_COUNT,
    (station: number) => this.buildStation(station),
  );
  private readonly tripTimes: TripTimes;

  constructor(
    private readonly data: TimetableData,
    private readonly calendar: ServiceCalendar,
  ) {
    this.tripTimes = new TripTimes(data.arrays);
    this.textPool = getTextPool(data.arrays, "text");
    this.polylines = new PolylineBuilder(data.arrays);
  }

  buildConnection(journey: Journey): ApiConnection {
    const legs: ApiLeg[] = [];
    const rides = relocateTransfers(this.data.arrays, this.tripTimes, journey);
    for (const ride of rides) {
      const leg = this.buildRideLeg(ride);
      const alighting = legs.at(-1)?.stopTimes.at(-1);
      if (alighting && alighting.stopId !== leg.stopTimes[0].stopId) {
        legs.push(this.buildWalkLeg(alighting, leg.stopTimes[0]));
      }
      legs.push(leg);
    }
    return {
      fromStopId: legs[0].stopTimes[0].stopId,
      toStopId: getLast(getLast(legs).stopTimes).stopId,
      departureAt: legs[0].departureAt,
      arrivalAt: getLast(legs).arrivalAt,
      legs,
    };
  }

  private buildRideLeg(ride: Ride): ApiLeg {
    const { arrays, feedVersion } = this.data;
    const { day, trip } = ride;
    const route = arrays.tripRoutes[trip];
    const stopTimes = this.buildStopTimes(ride);
    return {
      mode: transitModeSchema.options[arrays.routeModes[route]],
      tripId: formatTripId({ feedVersion, epochDay: day.epochDay, trip }),
      routeName: this.texts.get(arrays.routeNames[route]),
      headsign: this.getHeadsign(ride),
      color: this.texts.get(arrays.routeColors[route]) || undefined,
      departureAt: stopTimes[0].time,
      arrivalAt: getLast(stopTimes).time,
      polyline: this.polylines.getPolyline(ride) ?? undefined,
      stopTimes,
    };
  }

  /** The walk starts on alighting; the wait for the next vehicle follows it. */
  private buildWalkLeg(alighting: StopTime, boarding: StopTime): ApiLeg {
    const distanceMeters = getDistanceMeters(alighting, boarding);
    const walkSec = ceilToMinute(getWalkDurationSec(distanceMeters, true));
    const arrivalAt = this.instants.get(
      Math.min(
        Date.parse(alighting.time) / 1000 + walkSec,
        Date.parse(boarding.time) / 1000,
      ),
    );
    return {
      mode: "walk",
      tripId: "",
      routeName: "",
      headsign: "",
      departureAt: alighting.time,
      arrivalAt,
      stopTimes: [alighting, { ...boarding, time: arrivalAt }],
    };
  }

  private buildStopTimes(ride: Ride): StopTime[] {
    const { arrays } = this.data;
    const { alightingCall, boardingCall, day, trip } = ride;
    const firstCall = arrays.patternCallOffsets[arrays.tripPatterns[trip]];
    const stopTimes: StopTime[] = [];
    for (let call = boardingCall; call <= alightingCall; call++) {
      const timeSec =
        call === alightingCall
          ? ceilToMinute(this.tripTimes.getArrivalSec(trip, call - firstCall))
          : floorToMinute(
              this.tripTimes.getDepartureSec(trip, call - firstCall),
            );
      const { stopId, stopName, lat, lon } = this.getStationOfCall(call);
      const time = this.instants.get(day.startEpochSec + timeSec);
      stopTimes.push({ stopId, stopName, time, lat, lon });
    }
    return stopTimes;
  }

  /** The stop's headsign, else the trip's, else the name of its last station. */
  private getHeadsign({ boardingCall, trip }: Ride): string {
    const { arrays } = this.data;
    const pattern = arrays.tripPatterns[trip];
    const position = boardingCall - arrays.patternCallOffsets[pattern];
    const detailIndex = arrays.tripDetailIndexes[trip] + position * 2;
    return (
      this.texts.get(arrays.callDetails[detailIndex + 1]) ||
      this.texts.get(arrays.tripHeadsigns[trip]) ||
      this.getStationOfCall(arrays.patternCallOffsets[pattern + 1] - 1).stopName
    );
  }

  private getStationOfCall(call: number): Omit<StopTime, "time"> {
    const { callStops, stopStations } = this.data.arrays;
    return this.stations.get(stopStations[callStops[call]]);
  }

  private buildStation(station: number): Omit<StopTime, "time"> {
    const { arrays } = this.data;
    const { lat, lon } = getStationCoordinate(arrays, station);
    const stopName = this.textPool.getText(arrays.stationNames[station]);
    return { stopId: formatStopId({ lat, lon }), stopName, lat, lon };
  }
}
