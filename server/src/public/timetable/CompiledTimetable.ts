import {
  type ApiConnection,
  type ConnectionsQuery,
  type Coordinate,
  parseStopId,
} from "@startklar/api-schema/public";

import { ApiError } from "../../shared/ApiError";
import type { TextPool } from "./collections/InternPool";
import { SpatialIndex } from "./collections/SpatialIndex";
import { ConnectionBuilder } from "./connections/ConnectionBuilder";
import { TripLookup } from "./connections/TripLookup";
import { formatIsoDate } from "./epochDays";
import { Router } from "./routing/Router";
import {
  findJourneysArrivingBy,
  findJourneysDepartingAt,
} from "./routing/selectJourneys";
import { ServiceCalendar } from "./routing/ServiceCalendar";
import { getStationCoordinate, getTextPool } from "./storage/accessors";
import type { TimetableData } from "./storage/TimetableData";
import type { ScheduledTrip, Station, Timetable } from "./Timetable";

const STOP_RESOLUTION_RADIUS_METERS = 150;

/** Makes a match survive a change of case, spacing or punctuation between releases. */
function normalizeName(name: string): string {
  return name
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

export class CompiledTimetable implements Timetable {
  readonly feedVersion: string;
  readonly validFrom: string;
  readonly validUntil: string;
  readonly credit: string;
  readonly stationCount: number;
  private readonly texts: TextPool;
  private readonly spatialIndex: SpatialIndex;
  private readonly calendar: ServiceCalendar;
  private readonly router: Router;
  private readonly connectionBuilder: ConnectionBuilder;
  private readonly tripLookup: TripLookup;

  constructor(private readonly data: TimetableData) {
    const { arrays, metadata } = data;
    this.feedVersion = data.feedVersion;
    this.validFrom = formatIsoDate(metadata.firstDay);
    this.validUntil = formatIsoDate(metadata.lastDay);
    this.credit = metadata.credit;
    this.stationCount = arrays.stationNames.length;
    this.texts = getTextPool(arrays, "text");
    this.spatialIndex = new SpatialIndex(
      arrays.stationLats,
      arrays.stationLons,
    );
    this.calendar = new ServiceCalendar(data);
    this.router = new Router(arrays, this.calendar);
    this.connectionBuilder = new ConnectionBuilder(data, this.calendar);
    this.tripLookup = new TripLookup(data, this.calendar);
  }

  getStation(stationIndex: number): Station {
    const { arrays } = this.data;
    return {
      name: this.texts.getText(arrays.stationNames[stationIndex]),
      ...getStationCoordinate(arrays, stationIndex),
      stopTimeCount: arrays.stationStopTimeCounts[stationIndex],
    };
  }

  findStationsWithin(center: Coordinate, radiusMeters: number): number[] {
    return this.spatialIndex.findWithin(center, radiusMeters);
  }

  findConnections(query: ConnectionsQuery): ApiConnection[] {
    const request = {
      originStation: this.resolveStation("from", query.from, query.fromName),
      destinationStation: this.resolveStation("to", query.to, query.toName),
      localOnly: query.localOnly,
    };
    if (request.originStation === request.destinationStation) {
      throw new ApiError(422, "same_stop", "from and to are the same station");
    }
    const journeys =
      query.arriveBy === undefined
        ? findJourneysDepartingAt(
            this.router,
            request,
            this.parseInstant("departAt", query),
          )
        : findJourneysArrivingBy(
            this.router,
            request,
            this.parseInstant("arriveBy", query),
          );
    return journeys.map((journey) =>
      this.connectionBuilder.buildConnection(journey),
    );
  }

  getTrip(tripId: string): ScheduledTrip | null {
    return this.tripLookup.getTrip(tripId);
  }

  getFeedStopIds(feedTripId: string): string[] | null {
    return this.tripLookup.getFeedStopIds(feedTripId);
  }

  getPlatform(feedStopId: string): string | null {
    return this.tripLookup.getPlatform(feedStopId);
  }

  private resolveStation(parameter: string, stopId: string, name = ""): number {
    const stations = this.findStationsWithin(
      parseStopId(stopId),
      STOP_RESOLUTION_RADIUS_METERS,
    );
    if (stations.length === 0) {
      throw new ApiError(
        404,
        "unknown_stop",
        `${parameter} has no station within ${STOP_RESOLUTION_RADIUS_METERS} m`,
      );
    }
    const expectedName = normalizeName(name);
    const namedStation = stations.find(
      (station) =>
        expectedName !== "" &&
        normalizeName(this.getStation(station).name) === expectedName,
    );
    return namedStation ?? stations[0];
  }

  /** Returns Unix time in seconds. */
  private parseInstant(
    parameter: "arriveBy" | "departAt",
    query: ConnectionsQuery,
  ): number {
    const { firstDay, lastDay } = this.data.metadata;
    const epochSec = Date.parse(query[parameter] ?? "") / 1000;
    const day = this.calendar.getLocalEpochDay(epochSec);
    if (!(firstDay <= day && day <= lastDay)) {
      throw new ApiError(
        422,
        "date_out_of_range",
        `${parameter} is outside the timetable's validity, ${this.validFrom} to ${this.validUntil}`,
      );
    }
    return epochSec;
  }
}
