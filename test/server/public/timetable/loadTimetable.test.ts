import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { loadTimetable } from "../../../../server/src/public/timetable/loadTimetable";
import {
  buildFeed,
  createDirectory,
  importFiles,
} from "../../../fixtures/gtfsFeed";

async function importAndDamage(damage) {
  const { outputDirectory } = await importFiles(buildFeed());
  const filePath = path.join(outputDirectory, "timetable.bin");
  writeFileSync(filePath, damage(readFileSync(filePath)));
  return outputDirectory;
}

const flipBit = (position) => (bytes) =>
  bytes.with(position, bytes.at(position) ^ 2);

it("says how to create a missing timetable", async () => {
  await expect(loadTimetable(createDirectory())).rejects.toThrow(
    "timetable.bin does not exist; run timetable:import",
  );
});

it.each([
  ["an empty file", () => "", "is no timetable file"],
  ["another format version", flipBit(8), "has format version"],
  ["a changed header", flipBit(30), "is truncated or damaged"],
  ["a changed array", flipBit(-1), "is truncated or damaged"],
  [
    "a truncated file",
    (bytes) => bytes.subarray(0, -1),
    "is truncated or damaged",
  ],
])("refuses %s", async (_, damage, expectedMessage) => {
  await expect(loadTimetable(await importAndDamage(damage))).rejects.toThrow(
    expectedMessage,
  );
});

it("loads again after an import over a damaged file", async () => {
  const outputDirectory = await importAndDamage(flipBit(-1));

  const { timetable } = await importFiles(buildFeed(), { outputDirectory });

  expect(timetable.stationCount).toBe(2);
});
