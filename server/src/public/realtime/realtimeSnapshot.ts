import { transit_realtime } from "gtfs-realtime-bindings";
import { Reader } from "protobufjs/minimal";

import { findLowerBound } from "../findLowerBound";

const { FeedEntity, FeedHeader } = transit_realtime;
const HEADER_FIELD_NUMBER = 1;
const ENTITY_FIELD_NUMBER = 2;

/**
 * A GTFS-Realtime feed that stays encoded, with an index by trip ID. The decoded objects of a
 * national feed would take ten times the memory, and could not move between threads for free.
 */
export interface RealtimeSnapshot {
  createdAtMs: number;
  bytes: Uint8Array;
  /** Sorted. An ID repeats if the trip has updates on several service dates. */
  tripIds: string[];
  /** For each of `tripIds`, the offset of its length-delimited `FeedEntity` in `bytes`. */
  entityOffsets: Uint32Array;
}

function getCreationTimeMs(header: transit_realtime.FeedHeader | null): number {
  if (!header || Number(header.timestamp) === 0) {
    throw new Error("the realtime feed has no header.timestamp");
  }
  if (header.incrementality !== FeedHeader.Incrementality.FULL_DATASET) {
    throw new Error("header.incrementality must be FULL_DATASET");
  }
  return Number(header.timestamp) * 1000;
}

/** Decodes one entity at a time, which also rejects a truncated or corrupt feed as a whole. */
export function indexRealtimeFeed(bytes: Uint8Array): RealtimeSnapshot {
  const reader = Reader.create(bytes);
  const entities: { tripId: string; offset: number }[] = [];
  let header: transit_realtime.FeedHeader | null = null;
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    const offset = reader.pos;
    if (tag >>> 3 === HEADER_FIELD_NUMBER) {
      header = FeedHeader.decodeDelimited(reader);
    } else if (tag >>> 3 === ENTITY_FIELD_NUMBER) {
      const { tripUpdate, isDeleted } = FeedEntity.decodeDelimited(reader);
      if (tripUpdate?.trip.tripId && !isDeleted) {
        entities.push({ tripId: tripUpdate.trip.tripId, offset });
      }
    } else {
      reader.skipType(tag & 7);
    }
  }
  entities.sort((first, second) => (first.tripId < second.tripId ? -1 : 1));
  return {
    createdAtMs: getCreationTimeMs(header),
    bytes,
    tripIds: entities.map(({ tripId }) => tripId),
    entityOffsets: Uint32Array.from(entities, ({ offset }) => offset),
  };
}

export function findTripUpdates(
  { bytes, tripIds, entityOffsets }: RealtimeSnapshot,
  tripId: string,
): transit_realtime.ITripUpdate[] {
  const tripUpdates: transit_realtime.ITripUpdate[] = [];
  let index = findLowerBound(tripIds, tripId);
  for (; tripIds[index] === tripId; index++) {
    const entityBytes = bytes.subarray(entityOffsets[index]);
    tripUpdates.push(FeedEntity.decodeDelimited(entityBytes).tripUpdate!);
  }
  return tripUpdates;
}
