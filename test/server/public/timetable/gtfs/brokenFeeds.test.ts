import { readdirSync } from "node:fs";

import { importTimetable } from "../../../../../server/src/public/timetable/importTimetable";
import { loadTimetable } from "../../../../../server/src/public/timetable/loadTimetable";
import {
  buildFeed,
  createDirectory,
  importFiles,
  writeArchive,
  writeFeed,
  zipFeed,
} from "../../../../fixtures/gtfsFeed";

const FILES = buildFeed({
  trips: {
    T1: "A 07:00, B 07:10",
    T2: "A 08:00, B 08:10",
    T3: "A 09:00, B 09:10",
  },
});

function replaceIn(fileName, search, replacement) {
  return { ...FILES, [fileName]: FILES[fileName].replace(search, replacement) };
}

function buildFrequencies(...rows) {
  return {
    ...FILES,
    "frequencies.txt": [
      "trip_id,start_time,end_time,headway_secs",
      ...rows,
    ].join("\n"),
  };
}

/** Returns the error's message, after checking that the active timetable survived. */
async function importBrokenSource(source, options = {}) {
  const { outputDirectory, summary } = await importFiles(buildFeed());

  const error = await importTimetable({
    source,
    outputDirectory,
    ...options,
  }).catch((reason) => reason);

  expect(error.name).toBe("FeedError");
  expect(readdirSync(outputDirectory)).toEqual(["timetable.bin"]);
  expect((await loadTimetable(outputDirectory)).feedVersion).toBe(
    summary.feedVersion,
  );
  return error.message;
}

describe("a broken feed is refused with", () => {
  it.each([
    [
      "stops.txt: the required file is missing",
      buildFeed({ "stops.txt": null }),
    ],
    [
      "trips.txt: the required file has no rows",
      buildFeed({ "trips.txt": "trip_id,route_id,service_id\n" }),
    ],
    [
      "calendar.txt or calendar_dates.txt: one of these files is required",
      buildFeed({ "calendar.txt": null }),
    ],
    [
      "stops.txt, line 1, column stop_lon: the required column is missing",
      replaceIn("stops.txt", "stop_lon", "x"),
    ],
    [
      'stops.txt, line 2, column stop_lat: expected decimal degrees from -90 to 90, got "148"',
      replaceIn("stops.txt", ",48,", ",148,"),
    ],
    [
      'stops.txt, line 2, column stop_lat: expected decimal degrees from -90 to 90, got "48,1"',
      replaceIn("stops.txt", ",48,", ',"48,1",'),
    ],
    [
      "stops.txt, line 3, column stop_id: expected an ID, got no value",
      replaceIn("stops.txt", "B,B", ",B"),
    ],
    [
      'stop_times.txt, line 3, column arrival_time: expected a time as HH:MM:SS below 240 hours, got "07:61:00"',
      replaceIn("stop_times.txt", "07:10:00", "07:61:00"),
    ],
    [
      "stop_times.txt, line 2, column arrival_time",
      replaceIn("stop_times.txt", "07:00:00", "07:00"),
    ],
    [
      "stop_times.txt, line 2, column stop_sequence: expected a non-negative 32-bit integer",
      replaceIn("stop_times.txt", "A,10", "A,-1"),
    ],
    [
      "stop_times.txt, line 7, column departure_time",
      replaceIn("stop_times.txt", /:10:00,B,20\n$/, ""),
    ],
    [
      "stop_times.txt, line 2, column pickup_type: expected a value from 0 to 3",
      buildFeed({ trips: { T1: "A 07:00 pickup_type=4, B 07:10" } }),
    ],
    [
      "stop_times.txt, line 2, column trip_id: undefined ID; 6 of the file's 6 rows are unusable",
      replaceIn("stop_times.txt", /^T/gm, "X"),
    ],
    [
      "trips.txt, line 3, column trip_id: the trip has fewer than 2 usable rows in stop_times.txt; 2 of the file's 3 rows",
      replaceIn("stop_times.txt", /T2[^]*/, ""),
    ],
    [
      "trips.txt, line 2, column route_id: undefined ID",
      replaceIn("routes.txt", /^T/gm, "X"),
    ],
    [
      "trips.txt, column service_id: no scheduled trip runs",
      replaceIn("calendar.txt", "1,1,1,1,1,1,1", "0,0,0,0,0,0,0"),
    ],
    [
      'calendar.txt, line 2, column start_date: expected a date as YYYYMMDD, got "20270230"',
      replaceIn("calendar.txt", "20270101", "20270230"),
    ],
    [
      "calendar.txt, line 2, column end_date",
      replaceIn("calendar.txt", "20271231", "31.12.2027"),
    ],
    [
      "calendar_dates.txt, line 2, column exception_type: expected 1 or 2",
      {
        ...FILES,
        "calendar_dates.txt":
          "service_id,date,exception_type\ndaily,20270112,0",
      },
    ],
    [
      "routes.txt, line 2, column route_type",
      replaceIn("routes.txt", ",3\n", ",42\n"),
    ],
    [
      "agency.txt, line 2, column agency_timezone: expected an IANA time zone",
      replaceIn("agency.txt", "Berlin", "Bonn"),
    ],
    [
      "frequencies.txt, line 2, column headway_secs: expected a positive integer",
      buildFrequencies("T1,07:00:00,08:00:00,0"),
    ],
    [
      "frequencies.txt, line 2, column end_time",
      buildFrequencies("T1,23:00:00,01:00:00,60"),
    ],
    [
      "frequencies.txt, line 7, column headway_secs: the file expands to more than",
      buildFrequencies(...Array(6).fill("X,00:00:00,239:00:00,1")),
    ],
  ])("%s", async (expectedMessage, files) => {
    expect(await importBrokenSource(writeFeed(files))).toContain(
      expectedMessage,
    );
  });
});

describe("a broken source is refused", () => {
  it("if it does not exist", async () => {
    expect(await importBrokenSource(`${createDirectory()}/absent.zip`)).toMatch(
      /unreadable.*absent.zip/,
    );
  });

  it("if the archive is truncated", async () => {
    const source = writeArchive((await zipFeed(FILES)).subarray(0, -30));

    expect(await importBrokenSource(source)).toContain(
      "no readable zip archive",
    );
  });

  it("if a byte of an entry changed", async () => {
    const bytes = await zipFeed(FILES, { compress: false });
    bytes.write("07:11", bytes.indexOf("07:10"));

    expect(await importBrokenSource(writeArchive(bytes))).toBe(
      "stop_times.txt: the zip entry fails its CRC-32 check",
    );
  });

  it("if an entry is larger than it declares", async () => {
    const bytes = await zipFeed(FILES);
    const uncompressedSizeOffset = -22;
    bytes.writeUInt32LE(
      10,
      bytes.lastIndexOf("stop_times.txt") + uncompressedSizeOffset,
    );

    expect(await importBrokenSource(writeArchive(bytes))).toContain(
      "stop_times.txt: the zip entry is unreadable",
    );
  });

  it.each([
    [
      "no feed",
      { "readme.txt": "" },
      "stop_times.txt: the required file is missing",
    ],
    [
      "two feeds",
      { "a/stop_times.txt": "", "b/stop_times.txt": "" },
      "several feeds: a, b",
    ],
    [
      "too many entries",
      Object.fromEntries(Array.from({ length: 1001 }, (_, i) => [`f${i}`, ""])),
      "1001 entries",
    ],
  ])("if the archive holds %s", async (_, files, expectedMessage) => {
    const source = writeArchive(await zipFeed(files, { compress: false }));

    expect(await importBrokenSource(source)).toContain(expectedMessage);
  });

  it.each([
    ["the archive", { maxArchiveBytes: 100, maxFeedBytes: Infinity }],
    ["the uncompressed feed", { maxArchiveBytes: Infinity, maxFeedBytes: 100 }],
  ])("before reading if %s is oversized", async (subject, limits) => {
    const onProgress = jest.fn();

    const message = await importBrokenSource(
      writeArchive(await zipFeed(FILES)),
      { limits, onProgress },
    );

    expect(message).toMatch(
      new RegExp(`^${subject} has at least \\d+ bytes; the limit is 100$`),
    );
    expect(onProgress).not.toHaveBeenCalled();
  });
});
