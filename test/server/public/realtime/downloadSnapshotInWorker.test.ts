import { downloadSnapshotInWorker } from "../../../../server/src/public/realtime/downloadSnapshotInWorker";
import { findTripUpdates } from "../../../../server/src/public/realtime/realtimeSnapshot";
import { startMockServer } from "../../startMockServer";
import { buildTripUpdate, encodeFeed } from "./realtimeFixtures";

test("the worker hands over a snapshot that this thread can read", async () => {
  const feed = encodeFeed(
    Array.from({ length: 1000 }, (_, index) =>
      buildTripUpdate([], { tripId: String(index) }),
    ),
  );
  const { url } = await startMockServer((_, response) => response.end(feed));
  const { snapshot } = await downloadSnapshotInWorker({ url, etag: null });
  expect(findTripUpdates(snapshot, "777")).toMatchObject([
    { trip: { tripId: "777" } },
  ]);
});

test("the worker's failure rejects with its reason", async () => {
  const { url } = await startMockServer((_, response) =>
    response.writeHead(503).end(),
  );
  await expect(
    downloadSnapshotInWorker({ url, etag: null }),
  ).rejects.toMatchObject({
    message: "upstream answered with status 503",
  });
});
