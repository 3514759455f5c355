import { IntegerPool, NOT_FOUND } from "../collections/InternPool";
import { decodeFlags, decodeStop, encodeCall } from "../gtfs/encodedCalls";
import type { Feed } from "../gtfs/readFeed";
import {
  ENCODED_CALL,
  STOP_HEADSIGN,
  STOP_SEQUENCE,
} from "../gtfs/readStopTimes";
import type { SkipLog } from "../gtfs/SkipLog";
import type { DayRange } from "./compileServices";
import { readTripTimes } from "./readTripTimes";
import type { TransferRules } from "./TransferRules";

/** One departure of a feed trip. The last three properties index the pools of `CollectedTrips`. */
export interface CollectedTrip {
  feedTrip: number;
  startSec: number;
  callSequence: number;
  timeProfile: number;
  detailProfile: number;
}

export interface CollectedTrips {
  trips: CollectedTrip[];
  /** Encoded calls whose stop is an index into `TransferRules.variants`. */
  callSequences: IntegerPool;
  /** As `relativeTimesSec` and `callDetails` of the compiled timetable. */
  timeProfiles: IntegerPool;
  detailProfiles: IntegerPool;
}

const MAX_CALL_COUNT = 2000;

class TripCollector implements CollectedTrips {
  readonly trips: CollectedTrip[] = [];
  readonly callSequences = new IntegerPool();
  readonly timeProfiles = new IntegerPool();
  readonly detailProfiles = new IntegerPool();
  private readonly calls = new Int32Array(MAX_CALL_COUNT);
  private readonly timesSec = new Int32Array(MAX_CALL_COUNT * 2);
  private readonly details = new Int32Array(MAX_CALL_COUNT * 2);

  constructor(
    private readonly feed: Feed,
    private readonly transferRules: TransferRules,
  ) {}

  /** Returns the reason if the trip is unusable, else null. */
  addTrip(feedTrip: number): string | null {
    const { calls, details, feed, timesSec } = this;
    const rows = this.getDistinctRows(feedTrip);
    if (rows.length < 2) {
      return "the trip has fewer than 2 usable rows in stop_times.txt";
    }
    if (rows.length > MAX_CALL_COUNT) {
      return `the trip has more than ${MAX_CALL_COUNT} rows in stop_times.txt`;
    }
    const timeFault = readTripTimes(feed, rows, timesSec);
    if (timeFault) {
      return timeFault;
    }
    this.readCalls(feedTrip, rows);

    const valueCount = rows.length * 2;
    const firstDepartureSec = timesSec[1];
    for (let index = 0; index < valueCount; index++) {
      timesSec[index] -= firstDepartureSec;
    }
    const callSequence = this.callSequences.internRange(calls, 0, rows.length);
    const timeProfile = this.timeProfiles.internRange(timesSec, 0, valueCount);
    const detailProfile = this.detailProfiles.internRange(
      details,
      0,
      valueCount,
    );
    const startsSec = feed.departuresByTrip.get(feedTrip) ?? [
      firstDepartureSec,
    ];
    for (const startSec of startsSec) {
      this.trips.push({
        feedTrip,
        startSec,
        callSequence,
        timeProfile,
        detailProfile,
      });
    }
    return null;
  }

  /** The trip's rows in driving order; a row that repeats the previous one is dropped. */
  private getDistinctRows(feedTrip: number): number[] {
    const { stopTimes } = this.feed;
    return stopTimes
      .getSortedRows(feedTrip)
      .filter(
        (row, index, rows) =>
          index === 0 ||
          !stopTimes.hasEqualValues(row, rows[index - 1], STOP_SEQUENCE) ||
          !stopTimes.hasEqualValues(row, rows[index - 1], ENCODED_CALL),
      );
  }

  private readCalls(feedTrip: number, rows: number[]): void {
    const { calls, details, feed, transferRules } = this;
    const { stopTimes } = feed;
    const { route } = feed.trips[feedTrip];
    rows.forEach((row, position) => {
      const call = stopTimes.getValue(row, ENCODED_CALL);
      const stop = transferRules.getVariant(decodeStop(call), route, feedTrip);
      calls[position] = encodeCall(stop, decodeFlags(call));
      details[position * 2] = stopTimes.getValue(row, STOP_SEQUENCE);
      details[position * 2 + 1] = stopTimes.getValue(row, STOP_HEADSIGN);
    });
  }
}

/** Collects the trips that can be planned on: valid, scheduled, and running on at least one day. */
export function collectTrips(
  feed: Feed,
  transferRules: TransferRules,
  serviceRanges: (DayRange | null)[],
  skipLog: SkipLog,
): CollectedTrips {
  const fileName = "trips.txt";
  const collector = new TripCollector(feed, transferRules);
  feed.trips.forEach(({ lineNumber, route, service }, feedTrip) => {
    const isPlanned =
      route !== NOT_FOUND &&
      service !== NOT_FOUND &&
      feed.routes[route].mode !== null &&
      serviceRanges[service] !== null;
    const fault = isPlanned ? collector.addTrip(feedTrip) : null;
    if (fault) {
      skipLog.recordSkip(
        { fileName, lineNumber, columnName: "trip_id" },
        fault,
      );
    }
  });
  skipLog.checkSkippedShare(fileName, feed.tripRowCount);
  return collector;
}
