import type { Logger } from "../../shared/logger";
import type { ScheduledTrip, Timetable } from "../timetable/Timetable";
import type { SnapshotDownload, SnapshotRequest } from "./downloadSnapshot";
import { findTripUpdates, type RealtimeSnapshot } from "./realtimeSnapshot";
import type { RealtimeReport, RealtimeSource } from "./RealtimeSource";

const MATCH_SAMPLE_SIZE = 300;
const MIN_MATCH_RATE = 0.5;

interface RealtimePollerOptions {
  url: string;
  download(request: SnapshotRequest): Promise<SnapshotDownload | null>;
  getTimetable(): Timetable;
  logger: Logger;
}

/** Numeric trip IDs exist in every release, so a trip matches only if it also has the update's stops. */
function isMatchingTrip(
  snapshot: RealtimeSnapshot,
  timetable: Timetable,
  feedTripId: string,
): boolean {
  const feedStopIds = timetable.getFeedStopIds(feedTripId);
  const [tripUpdate] = findTripUpdates(snapshot, feedTripId);
  const updatedStopIds = (tripUpdate.stopTimeUpdate ?? []).flatMap(
    ({ stopId }) => stopId || [],
  );
  return (
    feedStopIds !== null &&
    (updatedStopIds.length === 0 ||
      updatedStopIds.some((stopId) => feedStopIds.includes(stopId)))
  );
}

/** The share of an evenly spaced sample of the snapshot's trips that the timetable has. */
function getMatchRate(
  snapshot: RealtimeSnapshot,
  timetable: Timetable,
): number {
  const stride = Math.ceil(snapshot.tripIds.length / MATCH_SAMPLE_SIZE);
  const sample = snapshot.tripIds.filter((_, index) => index % stride === 0);
  const matches = sample.filter((tripId) =>
    isMatchingTrip(snapshot, timetable, tripId),
  );
  return sample.length === 0 ? 1 : matches.length / sample.length;
}

/** Holds the latest snapshot of a GTFS-Realtime feed, and withholds it if it belongs to another timetable. */
export class RealtimePoller implements RealtimeSource {
  private latestDownload: SnapshotDownload | null = null;
  private match: { feedVersion: string; rate: number } | null = null;
  private isPolling = false;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly options: RealtimePollerOptions) {}

  start(intervalMs: number): void {
    void this.poll();
    this.timer = setInterval(() => this.poll(), intervalMs);
  }

  stop(): void {
    clearInterval(this.timer);
  }

  /** Never rejects: after a failure the previous snapshot stays, until it is stale. */
  async poll(): Promise<void> {
    if (this.isPolling) {
      return;
    }
    const { url, download, logger } = this.options;
    this.isPolling = true;
    try {
      const etag = this.latestDownload?.etag ?? null;
      const newDownload = await download({ url, etag });
      if (newDownload) {
        this.latestDownload = newDownload;
        this.match = null;
        this.checkMatch(newDownload.snapshot);
      }
    } catch (error) {
      logger.warn({ err: error }, "realtime poll failed");
    } finally {
      this.isPolling = false;
    }
  }

  getReport(trip: ScheduledTrip): RealtimeReport | null {
    const snapshot = this.latestDownload?.snapshot;
    if (!snapshot || !this.checkMatch(snapshot)) {
      return null;
    }
    return {
      createdAtMs: snapshot.createdAtMs,
      tripUpdates: trip.feedTripIds.flatMap((feedTripId) =>
        findTripUpdates(snapshot, feedTripId),
      ),
    };
  }

  /** Measures the match rate once for each pair of snapshot and timetable. */
  private checkMatch(snapshot: RealtimeSnapshot): boolean {
    const { getTimetable, logger } = this.options;
    const timetable = getTimetable();
    if (this.match?.feedVersion !== timetable.feedVersion) {
      const matchRate = getMatchRate(snapshot, timetable);
      this.match = { feedVersion: timetable.feedVersion, rate: matchRate };
      const entry = { matchRate, tripUpdateCount: snapshot.tripIds.length };
      if (matchRate < MIN_MATCH_RATE) {
        logger.warn(entry, "realtime feed does not match the timetable");
      } else {
        logger.info(entry, "realtime feed updated");
      }
    }
    return this.match.rate >= MIN_MATCH_RATE;
  }
}
