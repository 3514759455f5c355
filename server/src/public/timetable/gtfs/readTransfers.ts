import { NOT_FOUND, type TextPool } from "../collections/InternPool";
import type { CsvRow } from "./CsvRow";
import type { FeedReader } from "./FeedReader";

/** One end of a transfer rule, as indexes into the feed's ID pools. */
export interface TransferEnd {
  /** A platform, or a station that stands for all its platforms. */
  stop: number;
  /** Null if the rule applies to every route or trip. */
  route: number | null;
  trip: number | null;
}

export interface TransferRule {
  from: TransferEnd;
  to: TransferEnd;
  /** Infinity forbids the transfer. */
  minDurationSec: number;
}

interface TransferReferences {
  stopIds: TextPool;
  routeIds: TextPool;
  tripIds: TextPool;
}

const FORBIDDEN_TRANSFER = 3;
const MAX_TRANSFER_TYPE = 5;

/** Reads the rules of types 0 to 3. Types 4 and 5 concern staying on board. */
export async function readTransfers(
  reader: FeedReader,
  { stopIds, routeIds, tripIds }: TransferReferences,
): Promise<TransferRule[]> {
  function readEnd(row: CsvRow, side: "from" | "to"): TransferEnd | null {
    const resolveScope = (columnName: string, pool: TextPool) =>
      row.hasValue(columnName) ? reader.resolveId(row, columnName, pool) : null;
    const end = {
      stop: reader.resolveId(row, `${side}_stop_id`, stopIds),
      route: resolveScope(`${side}_route_id`, routeIds),
      trip: resolveScope(`${side}_trip_id`, tripIds),
    };
    return Object.values(end).includes(NOT_FOUND) ? null : end;
  }

  const rules: TransferRule[] = [];
  await reader.readOptionalTable(
    { fileName: "transfers.txt", requiredColumns: ["transfer_type"] },
    (row) => {
      const type = row.getEnum("transfer_type", MAX_TRANSFER_TYPE, 0);
      if (type > FORBIDDEN_TRANSFER) {
        return;
      }
      const minDurationSec =
        type === FORBIDDEN_TRANSFER
          ? Infinity
          : row.getInteger("min_transfer_time", 0);
      const from = readEnd(row, "from");
      const to = from && readEnd(row, "to");
      if (from && to) {
        rules.push({ from, to, minDurationSec });
      }
    },
  );
  return rules;
}
