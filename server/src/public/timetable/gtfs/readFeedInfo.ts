import type { CsvRow } from "./CsvRow";
import type { FeedReader } from "./FeedReader";
import type { FeedRoute } from "./readRoutes";

export interface FeedInfo {
  timeZone: string;
  credit: string;
  /** The period that the publisher vouches for, in epoch days; infinite where none is given. */
  startDay: number;
  endDay: number;
}

/** A feed without a publisher is credited to the first agencies that have routes. */
const MAX_CREDITED_AGENCY_COUNT = 3;

function getTimeZone(row: CsvRow): string {
  const timeZone = row.getText("agency_timezone");
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions()
      .timeZone;
  } catch {
    throw row.createError("agency_timezone", "an IANA time zone");
  }
}

/** Reads agency.txt, feed_info.txt and attributions.txt. */
export async function readFeedInfo(
  reader: FeedReader,
  routes: FeedRoute[],
): Promise<FeedInfo> {
  const usedAgencyIds = new Set(routes.map(({ agencyId }) => agencyId));
  let timeZone = "";
  const agencyNames: string[] = [];
  await reader.readRequiredTable(
    {
      fileName: "agency.txt",
      requiredColumns: ["agency_name", "agency_timezone"],
    },
    (row) => {
      // GTFS requires one zone for all agencies.
      timeZone ||= getTimeZone(row);
      if (
        usedAgencyIds.has("") ||
        usedAgencyIds.has(row.getText("agency_id"))
      ) {
        agencyNames.push(row.getLabel("agency_name"));
      }
    },
  );

  let publisherNames = agencyNames.slice(0, MAX_CREDITED_AGENCY_COUNT);
  let startDay = -Infinity;
  let endDay = Infinity;
  await reader.readOptionalTable(
    { fileName: "feed_info.txt", requiredColumns: ["feed_publisher_name"] },
    (row) => {
      if (row.hasValue("feed_publisher_name")) {
        publisherNames = [row.getLabel("feed_publisher_name")];
      }
      if (row.hasValue("feed_start_date")) {
        startDay = row.getEpochDay("feed_start_date");
      }
      if (row.hasValue("feed_end_date")) {
        endDay = row.getEpochDay("feed_end_date");
      }
    },
  );

  const creditedNames = new Set(publisherNames);
  await reader.readOptionalTable(
    { fileName: "attributions.txt", requiredColumns: ["organization_name"] },
    (row) => creditedNames.add(row.getLabel("organization_name")),
  );
  const credit = [...creditedNames].filter(Boolean).join("; ");
  return { timeZone, credit, startDay, endDay };
}
