import { addCalendarDays } from "../../src/core/time/calendar";
import { buildSampleSchoolHolidays } from "./sampleCalendar";
import { SAMPLE_LINES, type SampleLine } from "./sampleLines";
import { SAMPLE_STOPS } from "./samplePlaces";

/** In the variant `earlierBus`, bus 62 runs 10 minutes earlier. */
export type SampleFeedVariant = "regular" | "earlierBus";

/** Every station has this platform, which only a platform change uses. */
export const SPARE_PLATFORM = "C";

const PLATFORMS = ["A", "B", SPARE_PLATFORM, "1", "2", "3", "4"];
const PUBLISHER = "Verkehrsgemeinschaft Erlenbrück (fiktiv)";
const PUBLISHER_URL = "https://example.org";

type Row = Record<string, string | number>;

/** No value of the sample feed holds a comma or a quote. */
function formatCsv(rows: Row[]): string {
  const lines = [Object.keys(rows[0]), ...rows.map(Object.values)];
  return lines.map((values) => `${values.join(",")}\n`).join("");
}

function formatGtfsDate(isoDate: string): string {
  return isoDate.replaceAll("-", "");
}

function formatGtfsTime(totalMin: number): string {
  return [Math.floor(totalMin / 60), totalMin % 60, 0]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

function buildStopRows(): Row[] {
  return Object.entries(SAMPLE_STOPS).flatMap(([stopKey, stop]) => {
    const station = {
      stop_id: stopKey,
      stop_name: stop.name,
      stop_lat: stop.lat,
      stop_lon: stop.lon,
      location_type: 1,
      parent_station: "",
      platform_code: "",
    };
    const platforms = PLATFORMS.map((platform) => ({
      ...station,
      stop_id: `${stopKey}:${platform}`,
      location_type: 0,
      parent_station: stopKey,
      platform_code: platform,
    }));
    return [station, ...platforms];
  });
}

function buildCalendarRows(firstDate: string, lastDate: string): Row[] {
  const weekendFlags = { daily: 1, weekdays: 0, schoolDays: 0 };
  return Object.entries(weekendFlags).map(([serviceId, weekendFlag]) => ({
    service_id: serviceId,
    monday: 1,
    tuesday: 1,
    wednesday: 1,
    thursday: 1,
    friday: 1,
    saturday: weekendFlag,
    sunday: weekendFlag,
    start_date: formatGtfsDate(firstDate),
    end_date: formatGtfsDate(lastDate),
  }));
}

function buildHolidayExceptionRows(startDate: string): Row[] {
  const rows: Row[] = [];
  for (const holiday of buildSampleSchoolHolidays(startDate)) {
    let date = holiday.startDate;
    for (; date <= holiday.endDate; date = addCalendarDays(date, 1)) {
      rows.push({
        service_id: "schoolDays",
        date: formatGtfsDate(date),
        exception_type: 2,
      });
    }
  }
  return rows;
}

function buildDirection(
  line: SampleLine,
  directionId: 0 | 1,
  shiftMin: number,
) {
  const isOutbound = directionId === 0;
  const shapeId = `${line.name}-${directionId}`;
  const calls = isOutbound ? line.calls : [...line.calls].reverse();
  const path = line.calls.flatMap(({ stopKey, via }) =>
    via ? [via, SAMPLE_STOPS[stopKey]] : [SAMPLE_STOPS[stopKey]],
  );
  const departuresMin = isOutbound
    ? line.outboundDeparturesMin
    : line.inboundDeparturesMin;

  return {
    shapeRows: (isOutbound ? path : path.reverse()).map((point, index) => ({
      shape_id: shapeId,
      shape_pt_lat: point.lat,
      shape_pt_lon: point.lon,
      shape_pt_sequence: index,
    })),
    tripRows: departuresMin.map((departureMin) => ({
      route_id: line.name,
      service_id: line.serviceId,
      trip_id: `${shapeId}-${departureMin}`,
      trip_headsign: SAMPLE_STOPS[calls[calls.length - 1].stopKey].name,
      direction_id: directionId,
      shape_id: shapeId,
    })),
    stopTimeRows: departuresMin.flatMap((departureMin) =>
      calls.map(({ stopKey, offsetMin }, index) => {
        const rideMin = Math.abs(offsetMin - calls[0].offsetMin);
        const time = formatGtfsTime(departureMin + shiftMin + rideMin);
        return {
          trip_id: `${shapeId}-${departureMin}`,
          arrival_time: time,
          departure_time: time,
          stop_id: `${stopKey}:${line.platforms[directionId]}`,
          stop_sequence: index,
        };
      }),
    ),
  };
}

/** The GTFS files by name, valid from a week before `startDate` until a year after it. */
export function buildSampleFeed(
  startDate: string,
  variant: SampleFeedVariant,
): Record<string, string> {
  const directions = SAMPLE_LINES.flatMap((line) => {
    const shiftMin = variant === "earlierBus" && line.name === "62" ? -10 : 0;
    return [
      buildDirection(line, 0, shiftMin),
      buildDirection(line, 1, shiftMin),
    ];
  });
  const tables: Record<string, Row[]> = {
    "agency.txt": [
      {
        agency_name: PUBLISHER,
        agency_url: PUBLISHER_URL,
        agency_timezone: "Europe/Berlin",
      },
    ],
    "feed_info.txt": [
      {
        feed_publisher_name: PUBLISHER,
        feed_publisher_url: PUBLISHER_URL,
        feed_lang: "de",
        feed_version: `${startDate}-${variant}`,
      },
    ],
    "stops.txt": buildStopRows(),
    "routes.txt": SAMPLE_LINES.map((line) => ({
      route_id: line.name,
      route_short_name: line.name,
      route_type: line.routeType,
      route_color: line.color,
    })),
    "calendar.txt": buildCalendarRows(
      addCalendarDays(startDate, -7),
      addCalendarDays(startDate, 365),
    ),
    "calendar_dates.txt": buildHolidayExceptionRows(startDate),
    "shapes.txt": directions.flatMap(({ shapeRows }) => shapeRows),
    "trips.txt": directions.flatMap(({ tripRows }) => tripRows),
    "stop_times.txt": directions.flatMap(({ stopTimeRows }) => stopTimeRows),
  };
  return Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [name, formatCsv(rows)]),
  );
}
