/**
 * The compiled timetable: flat typed arrays, named after what indexes them.
 *
 * station  What users call a stop.
 * stop     One platform of a station. Stops are numbered station by station.
 * pattern  Trips that serve the same stops with the same boarding rules and never overtake each
 *          other, sorted by departure. Trips are numbered pattern by pattern.
 * call     One stop of a pattern. Calls are numbered pattern by pattern, in driving order.
 *
 * An `…Offsets` array has one more element than it has owners: the items of owner `i` are those
 * from `offsets[i]` up to `offsets[i + 1]`, exclusive. Names and headsigns index the text pool.
 * Times count seconds from noon minus 12 hours of the service date.
 */
export const ARRAY_TYPES = {
  textElements: Uint8Array,
  textOffsets: Int32Array,
  textSlots: Int32Array,

  /** The feed's `stop_id` and `trip_id` values, as `TextPool` arrays. */
  feedStopIdElements: Uint8Array,
  feedStopIdOffsets: Int32Array,
  feedStopIdSlots: Int32Array,
  feedStopPlatforms: Int32Array,
  feedTripIdElements: Uint8Array,
  feedTripIdOffsets: Int32Array,
  feedTripIdSlots: Int32Array,
  /** A compiled trip of each feed trip; negative if it has none. */
  feedTripTrips: Int32Array,

  stationNames: Int32Array,
  stationLats: Float64Array,
  stationLons: Float64Array,
  stationStopTimeCounts: Int32Array,
  stationStopOffsets: Int32Array,

  stopStations: Int32Array,
  stopFeedIds: Int32Array,
  stopCallOffsets: Int32Array,
  stopCalls: Int32Array,

  /** Transfers by the stop that they leave, and again by the stop that they reach. */
  transferOffsets: Int32Array,
  transferTargets: Int32Array,
  transferDurationsSec: Uint16Array,
  reverseTransferOffsets: Int32Array,
  reverseTransferSources: Int32Array,
  reverseTransferDurationsSec: Uint16Array,

  patternCallOffsets: Int32Array,
  patternTripOffsets: Int32Array,
  patternLongDistanceFlags: Uint8Array,

  callPatterns: Int32Array,
  callStops: Int32Array,
  /** 1 where riders may board or alight. */
  callBoardingFlags: Uint8Array,
  callAlightingFlags: Uint8Array,
  /** Sum of the shortest driving times from the pattern's first call to this one. */
  callMinElapsedSec: Int32Array,

  tripPatterns: Int32Array,
  tripFeedIds: Int32Array,
  tripRoutes: Int32Array,
  tripServices: Int32Array,
  tripHeadsigns: Int32Array,
  /** Negative if the trip has no shape. */
  tripShapes: Int32Array,
  /** The departure at the first call. */
  tripStartsSec: Int32Array,
  /** Where the trip's values begin in `relativeTimesSec` and `callDetails`; trips share them. */
  tripTimeIndexes: Int32Array,
  tripDetailIndexes: Int32Array,
  /** Two values per call: arrival and departure, relative to the trip's start. */
  relativeTimesSec: Int32Array,
  /** Two values per call: `stop_sequence` and `stop_headsign`. */
  callDetails: Int32Array,

  routeNames: Int32Array,
  routeColors: Int32Array,
  /** Index into `transitModeSchema.options`. */
  routeModes: Uint8Array,

  /** Days are epoch days, and bit 0 of a weekday mask is Monday. */
  serviceWeekdayMasks: Uint8Array,
  serviceStartDays: Int32Array,
  serviceEndDays: Int32Array,
  /** The rows of calendar_dates.txt, sorted by day. */
  exceptionDays: Int32Array,
  exceptionServices: Int32Array,
  exceptionActiveFlags: Uint8Array,

  shapeOffsets: Int32Array,
  /** Latitude and longitude, alternating. */
  shapePoints: Int32Array,
};

/** Increment with every change of the arrays or the metadata. */
export const FORMAT_VERSION = 2;

export type ArrayName = keyof typeof ARRAY_TYPES;

export type TimetableArrays = {
  [Name in ArrayName]: (typeof ARRAY_TYPES)[Name]["prototype"];
};

/** The arrays whose names start with `Prefix`. */
export type ArraysOf<Prefix extends string> = Pick<
  TimetableArrays,
  Extract<ArrayName, `${Prefix}${string}`>
>;

export interface TimetableMetadata {
  timeZone: string;
  credit: string;
  /** The validity in epoch days, both inclusive. */
  firstDay: number;
  lastDay: number;
  /** The latest time of any trip, which tells how many earlier service dates a query needs. */
  maxTimeSec: number;
}

export interface TimetableData {
  feedVersion: string;
  metadata: TimetableMetadata;
  arrays: TimetableArrays;
}

/** The precision of an encoded polyline. */
export const SHAPE_UNITS_PER_DEGREE = 100_000;
