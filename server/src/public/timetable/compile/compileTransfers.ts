import { getDistanceMeters } from "@startklar/api-schema/public";

import { groupIndexes } from "../collections/groupIndexes";
import { SpatialIndex } from "../collections/SpatialIndex";
import type { Feed } from "../gtfs/readFeed";
import type { ArraysOf } from "../storage/TimetableData";
import { getWalkDurationSec } from "../walking";
import type { CompiledStops } from "./compileStops";
import { MIN_TRANSFER_SEC, type TransferRules } from "./TransferRules";

const MAX_LINK_DISTANCE_METERS = 300;
/** A longer transfer is useless, and would not fit 16 bits. */
const MAX_TRANSFER_SEC = 12 * 3600;

/** The compiled station of each feed stop that is a served platform or the parent of one. */
function indexStationsByFeedStop(
  feed: Feed,
  { arrays }: CompiledStops,
): Map<number, number> {
  const stationsByFeedStop = new Map<number, number>();
  arrays.stopFeedIds.forEach((feedStop, stop) => {
    const parent = feed.stopIds.findText(feed.stops[feedStop].parentId);
    stationsByFeedStop.set(feedStop, arrays.stopStations[stop]);
    stationsByFeedStop.set(parent, arrays.stopStations[stop]);
  });
  return stationsByFeedStop;
}

/** Links each stop to itself, to the stops of near stations, and to those that a rule names. */
export function compileTransfers(
  feed: Feed,
  transferRules: TransferRules,
  stops: CompiledStops,
): ArraysOf<"transfer" | "reverseTransfer"> {
  const { stopVariants } = stops;
  const { stationLats, stationLons, stationStopOffsets } = stops.arrays;
  const spatialIndex = new SpatialIndex(stationLats, stationLons);
  const stationsByFeedStop = indexStationsByFeedStop(feed, stops);
  const sources: number[] = [];
  const targets: number[] = [];
  const durationsSec: number[] = [];

  function addTransfersFrom(source: number, nearStations: number[]): void {
    const from = stopVariants[source];
    const rules = transferRules.findRulesFrom(from);
    const ruleStations = rules.flatMap(
      ({ to }) => stationsByFeedStop.get(to.stop) ?? [],
    );
    for (const station of new Set([...nearStations, ...ruleStations])) {
      const isNear = nearStations.includes(station);
      const isStationChange = station !== stops.arrays.stopStations[source];
      const endStop = stationStopOffsets[station + 1];
      for (
        let target = stationStopOffsets[station];
        target < endStop;
        target++
      ) {
        const to = stopVariants[target];
        const feedMinSec = transferRules.getMinDurationSec(rules, from, to);
        const distanceMeters = getDistanceMeters(
          feed.stops[from.stop],
          feed.stops[to.stop],
        );
        const durationSec = Math.max(
          MIN_TRANSFER_SEC,
          getWalkDurationSec(distanceMeters, isStationChange),
          feedMinSec ?? 0,
        );
        if (
          (isNear || feedMinSec !== null) &&
          durationSec <= MAX_TRANSFER_SEC
        ) {
          sources.push(source);
          targets.push(target);
          durationsSec.push(durationSec);
        }
      }
    }
  }

  stationLats.forEach((lat, station) => {
    const center = { lat, lon: stationLons[station] };
    const nearStations = spatialIndex.findWithin(
      center,
      MAX_LINK_DISTANCE_METERS,
    );
    const endStop = stationStopOffsets[station + 1];
    for (let stop = stationStopOffsets[station]; stop < endStop; stop++) {
      addTransfersFrom(stop, nearStations);
    }
  });

  const reverse = groupIndexes(targets, stopVariants.length);
  return {
    transferOffsets: groupIndexes(sources, stopVariants.length).offsets,
    transferTargets: new Int32Array(targets),
    transferDurationsSec: new Uint16Array(durationsSec),
    reverseTransferOffsets: reverse.offsets,
    reverseTransferSources: reverse.members.map((index) => sources[index]),
    reverseTransferDurationsSec: new Uint16Array(
      reverse.members.map((index) => durationsSec[index]),
    ),
  };
}
