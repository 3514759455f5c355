import type { transit_realtime } from "gtfs-realtime-bindings";

import type { ScheduledTrip } from "../timetable/Timetable";

export interface RealtimeReport {
  /** When the publisher created the feed. */
  createdAtMs: number;
  /** The updates that name one of the trip's feed IDs, on any service date. */
  tripUpdates: transit_realtime.ITripUpdate[];
}

export interface RealtimeSource {
  /** Returns null while there is no usable feed. */
  getReport(trip: ScheduledTrip): RealtimeReport | null;
}
