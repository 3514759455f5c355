import { NOT_FOUND, type TextPool } from "../collections/InternPool";
import { FeedError } from "./FeedError";
import type { FeedReader } from "./FeedReader";

const MAX_DEPARTURE_COUNT = 5_000_000;

/** Returns the first departures of each trip that frequencies.txt repeats, by trip index. */
export async function readFrequencies(
  reader: FeedReader,
  tripIds: TextPool,
): Promise<Map<number, number[]>> {
  const departuresByTrip = new Map<number, number[]>();
  let departureCount = 0;
  await reader.readOptionalTable(
    {
      fileName: "frequencies.txt",
      requiredColumns: ["trip_id", "start_time", "end_time", "headway_secs"],
    },
    (row) => {
      const startSec = row.getTimeSec("start_time");
      const endSec = row.getTimeSec("end_time");
      const headwaySec = row.getInteger("headway_secs");
      if (endSec < startSec) {
        throw row.createError("end_time", "a time after start_time");
      }
      if (headwaySec === 0) {
        throw row.createError("headway_secs", "a positive integer");
      }
      departureCount += Math.ceil((endSec - startSec) / headwaySec);
      if (departureCount > MAX_DEPARTURE_COUNT) {
        throw new FeedError(
          `the file expands to more than ${MAX_DEPARTURE_COUNT} trips`,
          row.getLocation("headway_secs"),
        );
      }
      const trip = reader.resolveId(row, "trip_id", tripIds);
      if (trip === NOT_FOUND) {
        return;
      }
      const departures = departuresByTrip.get(trip) ?? [];
      for (let timeSec = startSec; timeSec < endSec; timeSec += headwaySec) {
        departures.push(timeSec);
      }
      departuresByTrip.set(trip, departures);
    },
  );
  return departuresByTrip;
}
