import { TextPool } from "../collections/InternPool";
import { FeedError } from "./FeedError";
import type { FeedReader } from "./FeedReader";

/** Days are epoch days. */
export interface FeedService {
  /** Bit 0 is Monday. Applies from `startDay` to `endDay`, both inclusive. */
  weekdayMask: number;
  startDay: number;
  endDay: number;
  /** Whether the service runs, for the days on which calendar_dates.txt decides. */
  exceptions: Map<number, boolean>;
}

export interface FeedServices {
  serviceIds: TextPool;
  /** Parallel to `serviceIds`. */
  services: FeedService[];
}

const WEEKDAY_COLUMNS = [
  "monday",
  "tuesday",
  "wednesday",
  "thursday",
  "friday",
  "saturday",
  "sunday",
];
const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;

/** Reads calendar.txt and calendar_dates.txt; either is enough. */
export async function readServices(reader: FeedReader): Promise<FeedServices> {
  const serviceIds = new TextPool();
  const services: FeedService[] = [];
  await reader.readOptionalTable(
    {
      fileName: "calendar.txt",
      requiredColumns: [
        "service_id",
        ...WEEKDAY_COLUMNS,
        "start_date",
        "end_date",
      ],
    },
    (row) => {
      const weekdayMask = WEEKDAY_COLUMNS.reduce(
        (mask, column, bit) => mask | (row.getEnum(column, 1) << bit),
        0,
      );
      const startDay = row.getEpochDay("start_date");
      const endDay = row.getEpochDay("end_date");
      if (reader.defineId(row, "service_id", serviceIds)) {
        services.push({ weekdayMask, startDay, endDay, exceptions: new Map() });
      }
    },
  );
  await reader.readOptionalTable(
    {
      fileName: "calendar_dates.txt",
      requiredColumns: ["service_id", "date", "exception_type"],
    },
    (row) => {
      const type = row.getInteger("exception_type");
      if (type !== SERVICE_ADDED && type !== SERVICE_REMOVED) {
        throw row.createError("exception_type", "1 or 2");
      }
      const index = row.internId("service_id", serviceIds);
      services[index] ??= {
        weekdayMask: 0,
        startDay: 0,
        endDay: -1,
        exceptions: new Map(),
      };
      const day = row.getEpochDay("date");
      services[index].exceptions.set(day, type === SERVICE_ADDED);
    },
  );
  if (services.length === 0) {
    throw new FeedError("one of these files is required and must have rows", {
      fileName: "calendar.txt or calendar_dates.txt",
    });
  }
  return { serviceIds, services };
}
