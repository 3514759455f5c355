import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { FEDERAL_STATES } from "@startklar/api-schema/public";

import { writeSampleFeed } from "../../../dev/region/loadSampleTimetable";
import { assemblePublicServer } from "../../../server/src/public/assemblePublicServer";
import { parsePublicConfiguration } from "../../../server/src/public/publicConfiguration";
import { importTimetable } from "../../../server/src/public/timetable/importTimetable";
import { createRecordingLogger } from "../createRecordingLogger";
import { startMockServer } from "../startMockServer";
import {
  buildSquare,
  buildStatesGeoJson,
  HOLIDAYS_CSV,
  POSTCODES_CSV,
  STATIONS_CFG,
} from "./operatorFileFixtures";
import { buildKmz } from "./weather/buildKmz";

const clock = { getNowMs: () => Date.parse("2027-01-12T04:00:00Z") };
let directory;
let server;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "startklar-test-"));
  const source = path.join(directory, "feed");
  await writeSampleFeed(source, "2027-01-11", "regular");
  await importTimetable({ source, outputDirectory: directory });
});
afterEach(() => server?.close());
afterAll(() => rm(directory, { recursive: true }));

async function writeOperatorFile(name, content) {
  await writeFile(path.join(directory, name), content);
  return path.join(directory, name);
}

async function assembleServer(variables = {}) {
  const { logger, getOutput } = createRecordingLogger();
  const configuration = parsePublicConfiguration({
    TIMETABLE_DIRECTORY: directory,
    ...variables,
  });
  server = await assemblePublicServer(configuration, clock, logger);
  return {
    getOutput,
    getJson: async (url) => (await server.inject(url)).json(),
  };
}

test("the timetable alone is enough, and the log names the unset sources", async () => {
  const { getJson, getOutput } = await assembleServer();
  expect(await getJson("/sources")).toMatchObject({
    validFrom: "2027-01-04",
    credits: [{ kind: "timetable" }],
  });
  expect(getOutput()).toContain("SCHOOL_HOLIDAYS_DIRECTORY");
});

test("postcodes and state polygons with a BOM reach the search", async () => {
  const states = buildStatesGeoJson([
    { AGS: "03" },
    "Polygon",
    [buildSquare(10, 52, 1)],
  ]);
  const { getJson } = await assembleServer({
    POSTCODES_PATH: await writeOperatorFile(
      "postcodes.csv",
      `\ufeff${POSTCODES_CSV}`,
    ),
    FEDERAL_STATES_PATH: await writeOperatorFile(
      "states.geojson",
      `\ufeff${states}`,
    ),
  });
  expect((await getJson("/places/search?text=29399")).results).toMatchObject([
    { name: "29399 Erlenbrück", federalState: "NI" },
  ]);
});

test("the forecast comes from the catalogue's nearest station, with its credit", async () => {
  const kmz = await buildKmz({ TTT: ["277.15"] });
  const { url, requests } = await startMockServer((_, response) =>
    response.end(kmz),
  );
  const { getJson } = await assembleServer({
    MOSMIX_STATIONS_PATH: await writeOperatorFile(
      "stations.cfg",
      Buffer.from(STATIONS_CFG, "latin1"),
    ),
    MOSMIX_URL_TEMPLATE: `${url}/{id}/kml/MOSMIX_L_LATEST_{id}.kmz`,
  });
  expect((await getJson("/weather?lat=52.82&lon=10.4")).hours).toMatchObject([
    { temperatureCelsius: 4 },
  ]);
  expect(requests[0].url).toBe("/E123/kml/MOSMIX_L_LATEST_E123.kmz");
  expect((await getJson("/sources")).credits).toContainEqual({
    kind: "weather",
    text: "Quelle: Deutscher Wetterdienst",
  });
});

test("school holidays need the files of all 16 states", async () => {
  const variables = { SCHOOL_HOLIDAYS_DIRECTORY: directory };
  await expect(assembleServer(variables)).rejects.toThrow(
    "holidays.school.bb.csv",
  );

  for (const federalState of FEDERAL_STATES) {
    await writeOperatorFile(
      `holidays.school.${federalState.toLowerCase()}.csv`,
      HOLIDAYS_CSV,
    );
  }
  const { getJson } = await assembleServer(variables);
  expect(
    (await getJson("/school-holidays?federalState=TH")).holidays,
  ).toHaveLength(2);
});

test("a file in another encoding is refused rather than misread", async () => {
  const POSTCODES_PATH = await writeOperatorFile(
    "latin1.csv",
    Buffer.from(POSTCODES_CSV, "latin1"),
  );
  await expect(assembleServer({ POSTCODES_PATH })).rejects.toThrow(
    /latin1\.csv: .*utf-8/,
  );
});

test("a directory without a timetable is named", async () => {
  const TIMETABLE_DIRECTORY = path.join(directory, "feed");
  await expect(assembleServer({ TIMETABLE_DIRECTORY })).rejects.toThrow(
    "TIMETABLE_DIRECTORY: ",
  );
});
