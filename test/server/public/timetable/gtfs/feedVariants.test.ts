import { importTimetable } from "../../../../../server/src/public/timetable/importTimetable";
import {
  buildFeed,
  createDirectory,
  importFiles,
  listStations,
  loadFeed,
  writeArchive,
  zipFeed,
} from "../../../../fixtures/gtfsFeed";

const FILES = buildFeed({
  stops: { A: { northMeters: 0, stop_name: "Alte Mühle" }, B: 2000, C: 4000 },
  trips: { T1: "A 07:00, B 07:10, C 07:20", T2: "C 08:00, A 08:20" },
});

function mapFiles(mapEntry) {
  return Object.fromEntries(
    Object.entries(FILES).map(([name, text]) => mapEntry(name, text)),
  );
}

function mapFields(mapRecord) {
  return (text) =>
    text.replace(/.+/g, (line) => mapRecord(line.split(",")).join(","));
}

async function getCleanSummary() {
  return (await importFiles(FILES)).summary;
}

// The summary includes the feed version, which is a hash of the whole timetable.
describe("gives the clean result for files with", () => {
  it.each([
    ["a byte order mark", (text) => `\uFEFF${text}`],
    [
      "a byte order mark before a quote",
      (text) => `\uFEFF${text.replace(/\w+/, '"$&"')}`,
    ],
    ["CRLF", (text) => text.replaceAll("\n", "\r\n")],
    ["CR", (text) => text.replaceAll("\n", "\r")],
    ["no final line end", (text) => text.trimEnd()],
    ["blank lines", (text) => `\n${text.replaceAll("\n", "\n\n  \n")}`],
    ["rows of empty fields", (text) => `${text},,,\n`],
    [
      "every field quoted",
      mapFields((fields) => fields.map((field) => `"${field}"`)),
    ],
    [
      "spaces around fields",
      mapFields((fields) => fields.map((field) => ` ${field} `)),
    ],
    ["another column order", mapFields((fields) => fields.reverse())],
    ["an unknown column", mapFields((fields) => ["remark", ...fields])],
    ["a trailing comma", mapFields((fields) => [...fields, ""])],
    [
      "an upper-case header",
      (text) => text.replace(/.+/, (header) => header.toUpperCase()),
    ],
    [
      "a no-break space in a name",
      (text) => text.replace("Alte ", "Alte\u00A0"),
    ],
    [
      "a line break in a name",
      (text) => text.replace("Alte Mühle", '"Alte\r\nMühle"'),
    ],
    ["decomposed umlauts", (text) => text.normalize("NFD")],
    ["integers as decimals", (text) => text.replace(/,(10|20|30)$/gm, ",$1.0")],
  ])("%s", async (_, rewrite) => {
    const { summary } = await importFiles(
      mapFiles((name, text) => [name, rewrite(text)]),
    );

    expect(summary).toEqual(await getCleanSummary());
  });
});

describe("gives the clean result for an archive with", () => {
  it.each([
    ["the files at its root", FILES, {}],
    ["the zip64 format", FILES, { forceZip64Format: true }],
    [
      "a directory",
      mapFiles((name, text) => [`export/gtfs/${name}`, text]),
      {},
    ],
    [
      "upper-case file names",
      mapFiles((name, text) => [name.toUpperCase(), text]),
      {},
    ],
    [
      "macOS metadata",
      { ...FILES, "__MACOSX/._stop_times.txt": "\0", "README.md": "Hi" },
      {},
    ],
    [
      "empty optional files",
      {
        ...FILES,
        "transfers.txt": "",
        "calendar_dates.txt": "service_id,date,exception_type",
      },
      {},
    ],
  ])("%s", async (_, files, zipOptions) => {
    const source = writeArchive(await zipFeed(files, zipOptions));

    const summary = await importTimetable({
      source,
      outputDirectory: createDirectory(),
    });

    expect(summary).toEqual(await getCleanSummary());
  });
});

it("keeps a stop whose name has unescaped quotes", async () => {
  const timetable = await loadFeed({
    stops: {
      A: { northMeters: 0, stop_name: '"Gasthaus "Zur Linde""' },
      B: 2000,
    },
  });

  expect(listStations(timetable).map(({ name }) => name)).toEqual([
    'Gasthaus "Zur Linde"',
    "B",
  ]);
});

describe("the credit", () => {
  it("names the publisher and the attributions", async () => {
    const { credit } = await loadFeed({
      "feed_info.txt": [{ feed_publisher_name: "Verbund" }],
      "attributions.txt": [
        { organization_name: "Verbund" },
        { organization_name: "OpenStreetMap" },
      ],
    });

    expect(credit).toBe("Verbund; OpenStreetMap");
  });

  it("names the agencies with routes if there is no publisher", async () => {
    const { credit } = await loadFeed({
      "agency.txt":
        "agency_id,agency_name,agency_timezone\n1,Bahn,Europe/Berlin\n2,Bus,Europe/Berlin",
      "routes.txt": "route_id,agency_id,route_type\nT1,2,3",
    });

    expect(credit).toBe("Bus");
  });
});
