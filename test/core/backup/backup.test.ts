import fc from "fast-check";

import {
  buildRecord,
  buildSchoolRecords,
  saveHistory,
} from "../../../dev/examples/historyExample";
import { InvalidBackupError } from "../../../src/core/backup/Backup";
import { exportBackup } from "../../../src/core/backup/exportBackup";
import { importBackup } from "../../../src/core/backup/importBackup";
import { readBackup } from "../../../src/core/backup/readBackup";
import { readHistory } from "../../../src/core/statistics/historyStorage";
import { buildAppointment } from "../../fixtures/planningFixtures";
import { buildPickedFile } from "../../fixtures/progressFixtures";
import { startPlanning, USUAL_TIMES } from "../planning/startPlanning";

const RECORDS = buildSchoolRecords("2027-01-04", [7, -2, "cancelled", 3]);
let oldPhone;
let json: string;

beforeAll(async () => {
  oldPhone = await startPlanning({
    appointments: [buildAppointment({ shareWith: ["member-7"] })],
  });
  await saveHistory(oldPhone.runtime, RECORDS);
  await oldPhone.dispatch({
    type: "settingsChanged",
    changes: { theme: "dark" },
  });
  await oldPhone.setTime("09:00");
  await exportBackup(oldPhone.runtime);
  json = oldPhone.device.sharing.sharedFiles[0].json;
});

function changeBackup(change: (backup) => unknown): string {
  const backup = JSON.parse(json);
  change(backup);
  return JSON.stringify(backup);
}

async function importInto(phone) {
  await importBackup(phone.runtime, await readBackup(buildPickedFile(json)));
  await phone.settle();
}

test("a new phone gets the places, appointments, settings and the whole history", async () => {
  const phone = await startPlanning({
    nowMs: oldPhone.device.clock.getNowMs(),
    places: [],
    appointments: [],
  });

  await importInto(phone);
  await phone.restart();

  const { places, appointments, settings, progress } = phone.getState();
  expect(places).toEqual(oldPhone.getState().places);
  expect(appointments).toEqual([buildAppointment()]);
  expect(settings.theme).toBe("dark");
  expect(phone.getTimes("2027-01-13")).toBe(USUAL_TIMES);
  expect(
    (await readHistory(phone.device.storage, progress.archivedMonths)).records,
  ).toEqual([...RECORDS, buildRecord("2027-01-12", "missed")]);
});

test("the file holds nothing of the account, the family or the device", () => {
  expect(json).not.toMatch(/member-7|account|session|permission|sensors/i);
});

test("an import leaves nothing of the previous appointments and history", async () => {
  const phone = await startPlanning({
    appointments: [buildAppointment({ id: "previous" })],
  });
  await saveHistory(phone.runtime, [buildRecord("2025-03-03")]);

  await importInto(phone);

  expect([...phone.device.storage.entries].join()).not.toMatch(
    /previous"|previous:|\/previous|2025-03/,
  );
  expect(JSON.stringify(phone.device.alarms.getSchedule())).not.toContain(
    "previous",
  );
});

test("an import whose write fails changes nothing", async () => {
  const phone = await startPlanning();
  const state = phone.getState();
  phone.device.storage.rejectsWrites = true;

  await expect(importInto(phone)).rejects.toThrow();

  expect(phone.getState()).toBe(state);
});

test("reads a file with a byte order mark and Windows line ends", async () => {
  const formatted = JSON.stringify(JSON.parse(json), null, 2);
  const text = `\uFEFF${formatted.replaceAll("\n", "\r\n")}`;
  expect(await readBackup(buildPickedFile(text))).toEqual(JSON.parse(json));
});

test.each(["", "null", "[]", "%PDF-1.7", '{"format":"x","formatVersion":9}'])(
  "refuses %j as foreign",
  async (text) => {
    await expect(readBackup(buildPickedFile(text))).rejects.toMatchObject({
      reason: "foreign",
    });
  },
);

test.each([
  ["newerVersion", "a newer format", (backup) => (backup.formatVersion = 2)],
  ["damaged", "a missing place", (backup) => backup.places.pop()],
  ["damaged", "a repeated ID", ({ places }) => places.push(places[0])],
  ["damaged", "a position off the globe", ({ places }) => (places[0].lat = 99)],
  [
    "damaged",
    "an invalid time",
    ({ appointments }) => (appointments[0].arriveAt = "25:00"),
  ],
  [
    "damaged",
    "a dangling string index",
    ({ history }) => history["2027-01"].strings.pop(),
  ],
  [
    "damaged",
    "records in the wrong month",
    ({ history }) => (history["2020-01"] = history["2027-01"]),
  ],
  [
    "tooLarge",
    "201 appointments",
    (backup) => (backup.appointments = Array(201).fill(backup.appointments[0])),
  ],
])("refuses as %s: %s", async (reason, _name, change) => {
  await expect(
    readBackup(buildPickedFile(changeBackup(change))),
  ).rejects.toMatchObject({ reason });
});

test("refuses an oversized file without reading it", async () => {
  const readText = jest.fn();
  await expect(
    readBackup({ sizeBytes: 10_000_001, readText }),
  ).rejects.toMatchObject({ reason: "tooLarge" });
  expect(readText).not.toHaveBeenCalled();
});

test("refuses an oversized file whose size was not told", async () => {
  await expect(
    readBackup(buildPickedFile(json.padEnd(10_000_001), null)),
  ).rejects.toMatchObject({ reason: "tooLarge" });
});

test("refuses a file that is cut off anywhere", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(json.length - 1), (length) =>
      expect(
        readBackup(buildPickedFile(json.slice(0, length))),
      ).rejects.toThrow(InvalidBackupError),
    ),
    { seed: 7 },
  );
});
