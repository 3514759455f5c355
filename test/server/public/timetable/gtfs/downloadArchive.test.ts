import { readdirSync } from "node:fs";

import { importTimetable } from "../../../../../server/src/public/timetable/importTimetable";
import {
  buildFeed,
  createDirectory,
  zipFeed,
} from "../../../../fixtures/gtfsFeed";
import { startMockServer } from "../../../startMockServer";

const LIMITS = { maxArchiveBytes: 10_000, maxFeedBytes: 100_000 };

async function importFromServer(respond, outputDirectory) {
  const { url } = await startMockServer((_, response) => respond(response));
  return importTimetable({
    source: `${url}/latest.zip`,
    outputDirectory,
    limits: LIMITS,
  });
}

it("imports from an address and removes the download", async () => {
  const archive = await zipFeed(buildFeed());
  const outputDirectory = createDirectory();

  const summary = await importFromServer(
    (response) => response.end(archive),
    outputDirectory,
  );

  expect(summary.stopTimeCount).toBe(2);
  expect(readdirSync(outputDirectory)).toEqual(["timetable.bin"]);
});

it.each([
  [
    "an error status",
    (response) => response.writeHead(404).end(),
    "HTTP status 404",
  ],
  [
    "a web page",
    (response) => response.end("<html>Maintenance</html>"),
    "no readable zip archive",
  ],
  [
    "a broken connection",
    (response) => response.write("PK", () => response.destroy()),
    "the download failed",
  ],
  [
    "a declared size over the limit",
    (response) =>
      response.writeHead(200, { "content-length": 10_001 }).flushHeaders(),
    "the limit is 10000",
  ],
  [
    "an endless body",
    (response) => response.write(Buffer.alloc(20_000)),
    "the limit is 10000",
  ],
])(
  "refuses %s and leaves nothing behind",
  async (_, respond, expectedMessage) => {
    const outputDirectory = createDirectory();

    await expect(importFromServer(respond, outputDirectory)).rejects.toThrow(
      expectedMessage,
    );

    expect(readdirSync(outputDirectory)).toEqual([]);
  },
);
