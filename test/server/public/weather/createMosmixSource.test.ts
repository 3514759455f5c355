import { createMosmixSource } from "../../../../server/src/public/weather/createMosmixSource";
import { createRecordingLogger } from "../../createRecordingLogger";
import { startMockServer } from "../../startMockServer";
import { buildKmz } from "./buildKmz";

const POSITION = { lat: 52.82, lon: 10.4 };
const HOUR_MS = 3_600_000;

async function createSource() {
  const state = { nowMs: 0, statuses: { "/NEAR.kmz": 200, "/FAR.kmz": 200 } };
  const kmz = await buildKmz({ TTT: ["277.15"] });
  const { url, requests } = await startMockServer((request, response) =>
    response.writeHead(state.statuses[request.url]).end(kmz),
  );
  const source = createMosmixSource({
    urlTemplate: `${url}/{id}.kmz`,
    stations: [
      { id: "FAR", lat: 52.9, lon: 10.4 },
      { id: "NEAR", lat: 52.83, lon: 10.4 },
    ],
    clock: { getNowMs: () => state.nowMs },
    logger: createRecordingLogger().logger,
  });
  return {
    source,
    state,
    getPaths: () => requests.map((request) => request.url),
  };
}

test("concurrent and later requests share one download of the nearest station", async () => {
  const { source, getPaths } = await createSource();
  await Promise.all([
    source.getForecast(POSITION),
    source.getForecast(POSITION),
  ]);
  const forecast = await source.getForecast({ lat: 52.84, lon: 10.41 });
  expect(forecast.hours[0].temperatureCelsius).toBe(4);
  expect(getPaths()).toEqual(["/NEAR.kmz"]);
});

test("the next station stands in for one without a file", async () => {
  const { source, state, getPaths } = await createSource();
  state.statuses["/NEAR.kmz"] = 404;
  expect(await source.getForecast(POSITION)).not.toBeNull();
  expect(getPaths()).toEqual(["/NEAR.kmz", "/FAR.kmz"]);
});

test("the last forecast outlives a failed refresh", async () => {
  const { source, state, getPaths } = await createSource();
  const forecast = await source.getForecast(POSITION);
  state.statuses["/NEAR.kmz"] = 500;
  state.nowMs += 4 * HOUR_MS;
  expect(await source.getForecast(POSITION)).toEqual(forecast);
  expect(getPaths()).toHaveLength(2);
});

test("a failed download is retried after a pause, not with every request", async () => {
  const { source, state, getPaths } = await createSource();
  state.statuses["/NEAR.kmz"] = 500;
  await expect(source.getForecast(POSITION)).rejects.toThrow();
  await expect(source.getForecast(POSITION)).rejects.toThrow();
  expect(getPaths()).toHaveLength(1);

  state.statuses["/NEAR.kmz"] = 200;
  state.nowMs += HOUR_MS;
  expect(await source.getForecast(POSITION)).not.toBeNull();
});

test("a position far from every station has no forecast", async () => {
  const { source } = await createSource();
  expect(await source.getForecast({ lat: 48, lon: 7.85 })).toBeNull();
});
