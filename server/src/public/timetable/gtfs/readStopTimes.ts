import { GroupedRows } from "../collections/GroupedRows";
import { NOT_FOUND, type TextPool } from "../collections/InternPool";
import type { CsvRow } from "./CsvRow";
import { CAN_ALIGHT, CAN_BOARD, encodeCall } from "./encodedCalls";
import type { FeedReader } from "./FeedReader";

/** The columns of the returned rows. */
export const STOP_SEQUENCE = 0;
/** The feed stop and its boarding flags, as `encodeCall` packs them. */
export const ENCODED_CALL = 1;
export const ARRIVAL_SEC = 2;
export const DEPARTURE_SEC = 3;
export const STOP_HEADSIGN = 4;
const COLUMN_COUNT = 5;

export const NO_TIME = -1;

const REGULAR_SERVICE = 0;
const TELL_THE_DRIVER = 3;

interface StopTimeReferences {
  tripIds: TextPool;
  stopIds: TextPool;
  texts: TextPool;
}

/** Type 1 forbids the service, and type 2 needs a booking. */
function isServed(row: CsvRow, columnName: string): boolean {
  const type = row.getEnum(columnName, TELL_THE_DRIVER, REGULAR_SERVICE);
  return type === REGULAR_SERVICE || type === TELL_THE_DRIVER;
}

/** On-demand service has a time window in place of times, and may have an area in place of a stop. */
function isOnDemand(row: CsvRow): boolean {
  return row.hasValue("stop_id")
    ? row.hasValue("start_pickup_drop_off_window")
    : row.hasValue("location_id") || row.hasValue("location_group_id");
}

/** Returns the rows grouped by trip index. */
export async function readStopTimes(
  reader: FeedReader,
  { tripIds, stopIds, texts }: StopTimeReferences,
): Promise<GroupedRows> {
  const fileName = "stop_times.txt";
  const stopTimes = new GroupedRows(tripIds.size, COLUMN_COUNT);
  const values = new Int32Array(COLUMN_COUNT);
  const rowCount = await reader.readRequiredTable(
    {
      fileName,
      requiredColumns: [
        "trip_id",
        "arrival_time",
        "departure_time",
        "stop_id",
        "stop_sequence",
      ],
    },
    (row) => {
      if (isOnDemand(row)) {
        return;
      }
      const arrivalSec = row.getTimeSec("arrival_time", NO_TIME);
      const departureSec = row.getTimeSec("departure_time", arrivalSec);
      values[ARRIVAL_SEC] = arrivalSec === NO_TIME ? departureSec : arrivalSec;
      values[DEPARTURE_SEC] = departureSec;
      values[STOP_SEQUENCE] = row.getInteger("stop_sequence");
      values[STOP_HEADSIGN] = row.internLabel("stop_headsign", texts);
      const flags =
        (isServed(row, "pickup_type") ? CAN_BOARD : 0) |
        (isServed(row, "drop_off_type") ? CAN_ALIGHT : 0);
      const trip = reader.resolveId(row, "trip_id", tripIds);
      const stop =
        trip === NOT_FOUND
          ? NOT_FOUND
          : reader.resolveId(row, "stop_id", stopIds);
      if (stop !== NOT_FOUND) {
        values[ENCODED_CALL] = encodeCall(stop, flags);
        stopTimes.addRow(trip, values);
      }
    },
  );
  reader.skipLog.checkSkippedShare(fileName, rowCount);
  return stopTimes;
}
