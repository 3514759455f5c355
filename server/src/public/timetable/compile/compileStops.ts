import { decodeStop } from "../gtfs/encodedCalls";
import type { Feed } from "../gtfs/readFeed";
import type { TransferEnd } from "../gtfs/readTransfers";
import type { TimetableArrays } from "../storage/TimetableData";
import type { CollectedTrips } from "./collectTrips";
import { groupStations } from "./groupStations";

export interface CompiledStops {
  arrays: Pick<
    TimetableArrays,
    | "stationNames"
    | "stationLats"
    | "stationLons"
    | "stationStopOffsets"
    | "stopStations"
    | "stopFeedIds"
  >;
  /** The variant that each compiled stop stands for. */
  stopVariants: TransferEnd[];
  /** The compiled stop of each served variant. */
  stopsByVariant: Int32Array;
}

/** Numbers the served stops station by station. Stops without a trip are left out. */
export function compileStops(
  feed: Feed,
  variants: TransferEnd[],
  { callSequences }: CollectedTrips,
): CompiledStops {
  const servedFlags = new Uint8Array(variants.length);
  for (const call of callSequences.toArrays().elements) {
    servedFlags[decodeStop(call)] = 1;
  }
  const servedVariants = [...variants.keys()].filter(
    (variant) => servedFlags[variant],
  );
  const stations = groupStations(
    feed,
    servedVariants.map((variant) => feed.stops[variants[variant].stop]),
  );

  const stopVariants: TransferEnd[] = [];
  const stopsByVariant = new Int32Array(variants.length);
  const stopStations = new Int32Array(servedVariants.length);
  const stationStopOffsets = new Int32Array(stations.length + 1);
  stations.forEach(({ members }, station) => {
    for (const member of members) {
      const variant = servedVariants[member];
      const stop = stopVariants.push(variants[variant]) - 1;
      stopsByVariant[variant] = stop;
      stopStations[stop] = station;
    }
    stationStopOffsets[station + 1] = stopVariants.length;
  });
  return {
    arrays: {
      stationNames: Int32Array.from(stations, ({ name }) =>
        feed.texts.internText(name),
      ),
      stationLats: Float64Array.from(stations, ({ lat }) => lat),
      stationLons: Float64Array.from(stations, ({ lon }) => lon),
      stationStopOffsets,
      stopStations,
      stopFeedIds: Int32Array.from(stopVariants, ({ stop }) => stop),
    },
    stopVariants,
    stopsByVariant,
  };
}
