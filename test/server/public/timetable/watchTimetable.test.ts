import { writeFileSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import { watchTimetable } from "../../../../server/src/public/timetable/watchTimetable";
import {
  buildFeed,
  describeConnections,
  importFiles,
} from "../../../fixtures/gtfsFeed";

const NEW_RELEASE = buildFeed({ trips: { T2: "A 07:05, B 07:15" } });

let watcher;

afterEach(() => watcher.close());

async function startWatching(onChange) {
  const { outputDirectory } = await importFiles(buildFeed());
  const onError = jest.fn();
  watcher = await watchTimetable(outputDirectory, {
    onChange,
    onError,
    pollIntervalMs: 2,
  });
  return { outputDirectory, onError };
}

function getAnswer() {
  return describeConnections(watcher.getTimetable(), "A", "B")[0];
}

async function waitUntil(isDone) {
  while (!isDone()) {
    await sleep(1);
  }
}

it("answers throughout an import, then from the new timetable", async () => {
  const { onError, outputDirectory } = await startWatching();
  const answers = new Set();

  await Promise.all([
    waitUntil(() => answers.add(getAnswer()).size === 2),
    importFiles(NEW_RELEASE, { outputDirectory }),
  ]);

  expect([...answers]).toEqual(["07:00-07:10 T1", "07:05-07:15 T2"]);
  expect(onError).not.toHaveBeenCalled();
});

it("keeps the previous timetable if onChange fails", async () => {
  const error = new Error("index failed");
  const { onError, outputDirectory } = await startWatching(() =>
    Promise.reject(error),
  );

  await importFiles(NEW_RELEASE, { outputDirectory });
  await waitUntil(() => onError.mock.calls.length > 0);

  expect(onError).toHaveBeenCalledWith(error);
  expect(getAnswer()).toBe("07:00-07:10 T1");
});

it("survives a damaged file and takes the next import", async () => {
  const { onError, outputDirectory } = await startWatching();

  writeFileSync(path.join(outputDirectory, "timetable.bin"), "garbage");
  await waitUntil(() => onError.mock.calls.length > 0);
  expect(getAnswer()).toBe("07:00-07:10 T1");

  await importFiles(NEW_RELEASE, { outputDirectory });
  await waitUntil(() => getAnswer() !== "07:00-07:10 T1");
  expect(getAnswer()).toBe("07:05-07:15 T2");
});
