import { downloadSnapshot } from "../../../../server/src/public/realtime/downloadSnapshot";
import { RealtimePoller } from "../../../../server/src/public/realtime/RealtimePoller";
import { createRecordingLogger } from "../../createRecordingLogger";
import { startMockServer } from "../../startMockServer";
import { buildTrip, buildTripUpdate, encodeFeed } from "./realtimeFixtures";

const TRIP = buildTrip();
const FEED = encodeFeed(
  ["3", "1", "2"].map((tripId) =>
    buildTripUpdate([{ stopId: "a", departure: { delay: 60 } }], { tripId }),
  ),
);

const createTimetable = (feedVersion, stopIdsByTripId) => ({
  feedVersion,
  getFeedStopIds: (tripId) => stopIdsByTripId[tripId] ?? null,
});
const MATCHING_TIMETABLE = createTimetable("matching", { 1: ["a"], 2: ["a"] });

async function createPoller(timetable = MATCHING_TIMETABLE) {
  const state = { timetable, status: 200, etag: '"first"', body: FEED };
  const { url, requests } = await startMockServer((request, response) => {
    const isUnchanged = request.headers["if-none-match"] === state.etag;
    response
      .writeHead(isUnchanged ? 304 : state.status, { etag: state.etag })
      .end(state.body);
  });
  const { logger, getOutput } = createRecordingLogger();
  const getTimetable = () => state.timetable;
  const poller = new RealtimePoller({
    url,
    download: downloadSnapshot,
    getTimetable,
    logger,
  });
  return { poller, state, requests, getOutput };
}

test("there is no report before the first poll", async () => {
  const { poller } = await createPoller();
  expect(poller.getReport(TRIP)).toBeNull();
});

test("an unchanged feed is revalidated by its ETag and kept", async () => {
  const { poller, requests } = await createPoller();
  await poller.poll();
  await poller.poll();
  expect(requests[1].headers["if-none-match"]).toBe('"first"');
  expect(poller.getReport(TRIP).tripUpdates).toMatchObject([
    { trip: { tripId: "1" } },
  ]);
});

test("a trip that vanishes from the feed loses its update", async () => {
  const { poller, state } = await createPoller();
  await poller.poll();
  Object.assign(state, { etag: '"second"', body: encodeFeed([]) });
  await poller.poll();
  expect(poller.getReport(TRIP).tripUpdates).toEqual([]);
});

test("polls do not overlap", async () => {
  const { poller, requests } = await createPoller();
  await Promise.all([poller.poll(), poller.poll()]);
  expect(requests).toHaveLength(1);
});

test.each([
  ["a server error", { status: 503 }],
  ["a truncated feed", { body: FEED.subarray(0, -3) }],
  ["an empty body", { body: "" }],
  ["a web page", { body: "<html>Maintenance</html>" }],
  [
    "a differential feed",
    { body: encodeFeed([], { incrementality: "DIFFERENTIAL" }) },
  ],
])("%s is logged and the previous snapshot stays", async (_, change) => {
  const { poller, state, getOutput } = await createPoller();
  await poller.poll();
  Object.assign(state, { etag: '"second"', ...change });
  await poller.poll();
  expect(getOutput()).toContain("realtime poll failed");
  expect(poller.getReport(TRIP).tripUpdates).toHaveLength(1);
});

test.each([
  ["other trip IDs", { 1: ["a"] }],
  ["the same IDs for other trips", { 1: ["a"], 2: ["x"], 3: ["y"] }],
])(
  "a feed is withheld from a release with %s, until the matching one is active",
  async (_, trips) => {
    const { poller, state, getOutput } = await createPoller(
      createTimetable("other", trips),
    );
    await poller.poll();
    expect(poller.getReport(TRIP)).toBeNull();
    expect(getOutput()).toContain("does not match the timetable");

    state.timetable = MATCHING_TIMETABLE;
    expect(poller.getReport(TRIP)).not.toBeNull();
  },
);
