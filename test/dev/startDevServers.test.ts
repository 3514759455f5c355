import { writeSampleFeed } from "../../dev/region/loadSampleTimetable";
import { SAMPLE_STOPS } from "../../dev/region/samplePlaces";
import { startDevServers } from "../../dev/servers/startDevServers";
import { withTemporaryDirectory } from "../../dev/servers/withTemporaryDirectory";

let servers;
afterEach(() => servers.close());

async function getJson(serverName, route) {
  return (await fetch(servers.urls[serverName] + route)).json();
}

function putSetting(route, settings) {
  return fetch(servers.urls.dev + route, {
    method: "PUT",
    headers: { "content-type": "application/json" },
    body: JSON.stringify(settings),
  });
}

test("the controls reach the public API", async () => {
  servers = await startDevServers({
    nowMs: Date.parse("2027-01-11T12:00:00Z"),
  });
  const { feedVersion } = await getJson("public", "/sources");

  await putSetting("/timetable", { variant: "earlierBus" });
  await putSetting("/clock", { nowMs: Date.parse("2027-03-01T06:10:00Z") });
  await putSetting("/weather", {
    weather: { condition: "snow", temperatureCelsius: -2 },
  });

  expect((await getJson("public", "/sources")).feedVersion).not.toBe(
    feedVersion,
  );
  expect(
    (await getJson("public", "/weather?lat=52.82&lon=10.4")).hours[0],
  ).toMatchObject({
    time: "2027-03-01T06:00:00.000Z",
    condition: "snow",
  });
});

test("an expired feed sets the clock into its validity and the centre on its busiest station", async () => {
  servers = await withTemporaryDirectory(async (gtfsPath) => {
    await writeSampleFeed(gtfsPath, "2019-12-22", "regular");
    return startDevServers({ gtfsPath });
  });
  const { nowMs, center, isSampleRegion } = await getJson("dev", "/info");
  expect(new Date(nowMs).toISOString()).toMatch(/^2020-01-20T19:0/);
  expect(SAMPLE_STOPS.hauptbahnhof).toMatchObject(center);
  expect(isSampleRegion).toBe(false);
  expect(
    (await putSetting("/timetable", { variant: "earlierBus" })).status,
  ).toBe(409);
});
